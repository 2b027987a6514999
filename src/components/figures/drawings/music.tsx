import {Circle, G, Path, Rect} from 'react-native-svg';
import {UNKNOWN_MARK, type FigureOf} from '../../../domain/content/figure';
import {createIndexes} from '../../../domain/shuffle';
import {colors, hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {Label} from '../Label';
import {addMargin, arrangeInRow, drawCentered} from '../layout';
import {OUTLINE, THIN_OUTLINE} from '../palette';
import {drawQuestionTile} from '../symbols';
import {Note, RHYTHM_SYMBOLS, STAFF_SPACE, TrebleClef} from './musicSymbols';

type NoteName = FigureOf<'staff'>['notes'][number];

const SCALE: NoteName[] = ['do', 're', 'mi', 'fa', 'sol', 'la', 'si', 'do2'];
const BOTTOM_LINE_Y = 69;
const CLEF_WIDTH = 48;
const NOTE_SPACING = 31;

/** Returns the staff line of `note`, counted from 1 at the bottom. A space is a half. */
export function getStaffLine(note: NoteName): number {
  return SCALE.indexOf(note) / 2;
}

function getLineY(line: number): number {
  return BOTTOM_LINE_Y - (line - 1) * STAFF_SPACE;
}

export function drawStaff({notes}: FigureOf<'staff'>): Drawing {
  const width = CLEF_WIDTH + Math.max(2, notes.length) * NOTE_SPACING;
  const noteSpacing = (width - CLEF_WIDTH) / notes.length;
  return {
    width,
    height: 91,
    content: (
      <>
        <Path
          d={createIndexes(5)
            .map(index => `M0 ${getLineY(index + 1)} H${width}`)
            .join(' ')}
          {...THIN_OUTLINE}
          stroke={colors.secondaryText}
        />
        <G transform={`translate(22 ${getLineY(getStaffLine('sol'))})`}>
          <TrebleClef />
        </G>
        {notes.map((note, index) => {
          const line = getStaffLine(note);
          const x = CLEF_WIDTH + (index + 0.5) * noteSpacing - 2;
          return (
            <G key={index}>
              {line === 0 && (
                <Path
                  d={`M${x - 13} ${getLineY(line)} h26`}
                  {...THIN_OUTLINE}
                />
              )}
              <Note
                x={x}
                y={getLineY(line)}
                isStemDown={line >= 3}
                color={hues.violet.dark}
              />
            </G>
          );
        })}
      </>
    ),
  };
}

const RHYTHM_HEIGHT = 54;
const SYMBOL_WIDTHS: Partial<Record<keyof typeof RHYTHM_SYMBOLS, number>> = {
  eighthPair: 46,
  barLine: 10,
};

function drawTimeSignature(beats: number): Drawing {
  return drawCentered(
    24,
    RHYTHM_HEIGHT,
    <>
      <Label text={beats} x={0} y={-12} size={29} color={hues.violet.dark} />
      <Label text={4} x={0} y={12} size={29} color={hues.violet.dark} />
    </>,
  );
}

export function drawRhythm({symbols, beats}: FigureOf<'rhythm'>): Drawing {
  const drawings = symbols.map(symbol =>
    symbol === UNKNOWN_MARK
      ? drawQuestionTile(40)
      : drawCentered(
          SYMBOL_WIDTHS[symbol] ?? 32,
          RHYTHM_HEIGHT,
          RHYTHM_SYMBOLS[symbol],
        ),
  );
  return arrangeInRow(
    beats ? [drawTimeSignature(beats), ...drawings] : drawings,
    6,
  );
}

const SOUND_HEIGHT = 80;
const SOUND_GAP = 12;
const DASH_WIDTHS = {short: 24, long: 76};
const PITCH_YS = {low: 27, middle: 0, high: -27};
const PITCH_WIDTH = 26;

function drawSound(sound: FigureOf<'sounds'>['sounds'][number]): Drawing {
  if (sound === 'short' || sound === 'long') {
    const width = DASH_WIDTHS[sound];
    return drawCentered(
      width,
      SOUND_HEIGHT,
      <Rect
        x={-width / 2}
        y={-7}
        width={width}
        height={14}
        rx={7}
        {...OUTLINE}
        strokeWidth={2}
        fill={hues.violet.base}
      />,
    );
  }
  const guideWidth = PITCH_WIDTH + SOUND_GAP;
  return drawCentered(
    PITCH_WIDTH,
    SOUND_HEIGHT,
    <>
      <Path
        d={Object.values(PITCH_YS)
          .map(y => `M${-guideWidth / 2} ${y} h${guideWidth}`)
          .join(' ')}
        stroke={hues.violet.base}
        strokeOpacity={0.4}
        strokeWidth={2}
      />
      <Circle
        cy={PITCH_YS[sound]}
        r={11}
        {...OUTLINE}
        strokeWidth={2}
        fill={hues.orange.base}
      />
    </>,
  );
}

export function drawSounds({sounds}: FigureOf<'sounds'>): Drawing {
  return addMargin(
    arrangeInRow(sounds.map(drawSound), SOUND_GAP),
    SOUND_GAP / 2,
  );
}
