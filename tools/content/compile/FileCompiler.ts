import type {Illustration} from '../../../src/domain/content/exercise';
import {listFigureImageIds} from '../../../src/domain/content/figureImages';
import type {
  SpokenSegment,
  SpokenText,
} from '../../../src/domain/content/narration';
import {compileSpeech, type Tone} from '../../narration/compileSpeech';
import {parseMarks} from '../../narration/normalizer/marks';
import {describeFigure} from '../describeFigure';
import {suggestPictureNames, type PictureLibrary} from '../pictures';
import type {KeyPath, ReportProblem} from '../problem';
import {joinSpans} from '../source/displayText';
import type {ImageSource} from '../source/itemSchema';

export interface CompiledLine extends SpokenText {
  spokenSegments: SpokenSegment[];
  tone: Tone;
}

/** The lines, by audio id, and the pictures that one source file uses. */
export interface FileAssets {
  lines: Map<string, CompiledLine>;
  imageIds: Set<string>;
}

/**
 * Compiles the texts and images of one source file, and records the lines and
 * pictures that they use. After a problem it returns a placeholder, so that
 * one run reports every problem.
 */
export class FileCompiler {
  private readonly lines = new Map<string, CompiledLine>();
  private readonly imageIds = new Set<string>();

  constructor(
    private readonly pictures: PictureLibrary,
    readonly report: ReportProblem,
  ) {}

  getAssets(): FileAssets {
    return {lines: this.lines, imageIds: this.imageIds};
  }

  compileLine(
    source: string,
    keyPath: KeyPath,
    tone: Tone = 'neutral',
  ): SpokenText {
    try {
      const line = {...compileSpeech(source, tone), tone};
      if (line.spokenSegments.length === 0) {
        this.report(
          keyPath,
          `"${source}" has no spoken word; write <say:shown|spoken>`,
        );
      }
      this.lines.set(line.audioId, line);
      return {text: line.text, audioId: line.audioId};
    } catch (error) {
      this.report(keyPath, (error as Error).message);
      return {text: source, audioId: ''};
    }
  }

  /** Returns the displayed form of a text, which need not be speakable. */
  compileLabel(source: string, keyPath: KeyPath): string {
    try {
      return joinSpans(parseMarks(source));
    } catch (error) {
      this.report(keyPath, (error as Error).message);
      return source;
    }
  }

  compileTitle(
    source: string,
    keyPath: KeyPath,
  ): {title: string; titleAudioId: string} {
    const {text, audioId} = this.compileLine(source, keyPath);
    return {title: text, titleAudioId: audioId};
  }

  compilePicture(
    imageId: string,
    keyPath: KeyPath,
  ): {imageId: string; description: string} {
    const picture = this.pictures.get(imageId);
    if (picture === undefined) {
      const names = suggestPictureNames(this.pictures, imageId).join(', ');
      this.report(
        keyPath,
        `unknown picture "${imageId}"; near names: ${names}`,
      );
    } else if (picture.description === '') {
      this.report(
        keyPath,
        `picture "${imageId}" has no <title> in its SVG file`,
      );
    }
    this.imageIds.add(imageId);
    return {imageId, description: picture?.description ?? imageId};
  }

  compileImage(image: ImageSource, keyPath: KeyPath): Illustration {
    if (typeof image === 'string') {
      return this.compilePicture(image, keyPath);
    }
    for (const imageId of listFigureImageIds(image)) {
      this.compilePicture(imageId, keyPath);
    }
    const description = describeFigure(
      image,
      imageId => this.pictures.get(imageId)?.description ?? imageId,
    );
    return {figure: image, description};
  }
}
