import {parseDecisionTrees} from './decisionTree';

/** Static, delta and delta-delta features. */
export const WINDOW_COUNT = 3;
const WORD_BYTES = 4;
const DATA_MARKER = '[DATA]\n';

/**
 * A Gaussian: all means, then all variances, each ordered by window and then
 * by dimension. A pitch distribution ends with the probability of voicing.
 */
export type Distribution = Float32Array;

export type Stream = {
  dimensionCount: number;
  /** Returns one distribution for each state of the phone. */
  findDistributions: (label: string) => Distribution[];
};

export type AcousticModel = {
  sampleRate: number;
  frameSeconds: number;
  /** The frequency warping of the mel-cepstrum. */
  allPassConstant: number;
  /** Returns the mean duration of each state of the phone, in frames. */
  findStateDurations: (label: string) => number[];
  cepstrum: Stream;
  logPitch: Stream;
  aperiodicity: Stream;
};

/** `table` starts with the number of distributions of each tree, followed by the distributions. */
function createDistributionFinder(
  treeSection: Buffer,
  table: Buffer,
  distributionLength: number,
): Stream['findDistributions'] {
  const trees = parseDecisionTrees(treeSection.toString());
  const values = new Float32Array(new Uint8Array(table).buffer);
  let nextOffset = trees.length;
  const offsets = trees.map((_, treeIndex) => {
    const offset = nextOffset;
    nextOffset +=
      table.readUInt32LE(treeIndex * WORD_BYTES) * distributionLength;
    return offset;
  });
  return label =>
    trees.map((findLeaf, treeIndex) => {
      const start = offsets[treeIndex] + findLeaf(label) * distributionLength;
      return values.subarray(start, start + distributionLength);
    });
}

/** Parses a voice in the HTS voice format 1.0 with the streams MCP, LF0 and BAP. */
export function parseAcousticModel(file: Buffer): AcousticModel {
  const dataOffset = file.indexOf(DATA_MARKER) + DATA_MARKER.length;
  const headerLines = file.toString('utf8', 0, dataOffset).split('\n');

  function getField(name: string): string {
    const line = headerLines.find(candidate =>
      candidate.startsWith(`${name}:`),
    );
    if (!line) {
      throw new Error(`The HTS voice file has no ${name} field.`);
    }
    return line.slice(name.length + 1);
  }

  function getSection(name: string): Buffer {
    const [first, last] = getField(name).split('-').map(Number);
    return file.subarray(dataOffset + first, dataOffset + last + 1);
  }

  function parseStream(name: string): Stream {
    const dimensionCount = Number(getField(`VECTOR_LENGTH[${name}]`));
    const voicingLength = Number(getField(`IS_MSD[${name}]`));
    return {
      dimensionCount,
      findDistributions: createDistributionFinder(
        getSection(`STREAM_TREE[${name}]`),
        getSection(`STREAM_PDF[${name}]`),
        2 * WINDOW_COUNT * dimensionCount + voicingLength,
      ),
    };
  }

  const sampleRate = Number(getField('SAMPLING_FREQUENCY'));
  const stateCount = Number(getField('NUM_STATES'));
  const findDurationDistributions = createDistributionFinder(
    getSection('DURATION_TREE'),
    getSection('DURATION_PDF'),
    2 * stateCount,
  );
  return {
    sampleRate,
    frameSeconds: Number(getField('FRAME_PERIOD')) / sampleRate,
    allPassConstant: Number(getField('OPTION[MCP]').replace('ALPHA=', '')),
    findStateDurations: label => [
      ...findDurationDistributions(label)[0].subarray(0, stateCount),
    ],
    cepstrum: parseStream('MCP'),
    logPitch: parseStream('LF0'),
    aperiodicity: parseStream('BAP'),
  };
}
