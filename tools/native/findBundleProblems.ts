const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 4 * BYTES_PER_MEGABYTE;
const MAX_ASSET_BYTES = 170 * BYTES_PER_MEGABYTE;
/** The entry limit of a ZIP archive without ZIP64. */
const MAX_ASSET_FILE_COUNT = 65_535;

const FORBIDDEN_MODULE_PATTERN =
  /^(dev|test|tools)\/|(^|\/)node_modules\/(react-dom|react-native-web)\//;

export interface BundleReport {
  /** The bundled modules, relative to the project directory. */
  modulePaths: string[];
  bytecodeBytes: number;
  assetBytes: number;
  assetFileCount: number;
  /** Dependencies that have native code and that autolinking omits. */
  unlinkedLibraryNames: string[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Returns one message for each reason that the bundle must not ship. */
export function findBundleProblems(report: BundleReport): string[] {
  const problems = [
    ...report.modulePaths
      .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
      .map(
        modulePath =>
          `The bundle contains the development module ${modulePath}`,
      ),
    ...report.unlinkedLibraryNames.map(name => `Autolinking omits ${name}`),
  ];
  if (report.bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `The bytecode is ${formatMegabytes(
        report.bytecodeBytes,
      )}; the limit is ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
    );
  }
  if (report.assetBytes > MAX_ASSET_BYTES) {
    problems.push(
      `The assets are ${formatMegabytes(
        report.assetBytes,
      )}; the limit is ${formatMegabytes(MAX_ASSET_BYTES)}`,
    );
  }
  if (report.assetFileCount > MAX_ASSET_FILE_COUNT) {
    problems.push(
      `The assets have ${report.assetFileCount} files; the limit is ${MAX_ASSET_FILE_COUNT}`,
    );
  }
  return problems;
}
