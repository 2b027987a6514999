import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import {
  findBundleProblems,
  formatMegabytes,
  type BundleReport,
} from './findBundleProblems';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'build/native';
const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';
const CODEGEN_PATH =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: Record<Platform, object | null>} | undefined
  >;
}

/** Returns the standard output, and throws when the exit code is not 0. */
function runProgram(programPath: string, programArguments: string[]): string {
  return execFileSync(programPath, programArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Returns the paths of the bundled modules. */
function runMetro(
  platform: Platform,
  bundlePath: string,
  assetDirectory: string,
): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runProgram(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source => path.relative('.', source));
}

/** Returns the size of the bytecode in bytes. */
function runHermes(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function runCodegen(platform: Platform, outputDirectory: string): void {
  runProgram(process.execPath, [
    CODEGEN_PATH,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
}

function findUnlinkedLibraries(
  platform: Platform,
  config: AutolinkingConfig,
): string[] {
  return Object.keys(packageJson.dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android/build.gradle`) &&
      !config.dependencies[name]?.platforms[platform],
  );
}

function listFileSizes(directory: string): number[] {
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => statSync(path.join(entry.parentPath, entry.name)).size);
}

function buildPlatform(
  platform: Platform,
  config: AutolinkingConfig,
): BundleReport {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${directory}/index.bundle`;
  const metroAssetDirectory = `${directory}/assets`;
  mkdirSync(metroAssetDirectory, {recursive: true});

  const modulePaths = runMetro(platform, bundlePath, metroAssetDirectory);
  runCodegen(platform, `${directory}/codegen`);
  const assetSizes = ['assets', metroAssetDirectory].flatMap(listFileSizes);
  return {
    modulePaths,
    bytecodeBytes: runHermes(bundlePath),
    assetBytes: assetSizes.reduce((sum, size) => sum + size, 0),
    assetFileCount: assetSizes.length,
    unlinkedLibraryNames: findUnlinkedLibraries(platform, config),
  };
}

function checkBundles(): void {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  const config: AutolinkingConfig = JSON.parse(
    runProgram(process.execPath, [REACT_NATIVE_CLI_PATH, 'config']),
  );
  for (const platform of PLATFORMS) {
    const report = buildPlatform(platform, config);
    console.log(
      `${platform}: ${report.modulePaths.length} modules, ${formatMegabytes(
        report.bytecodeBytes,
      )} of bytecode, ` +
        `${formatMegabytes(report.assetBytes)} of assets in ${
          report.assetFileCount
        } files`,
    );
    for (const problem of findBundleProblems(report)) {
      console.error(`${platform}: ${problem}`);
      process.exitCode = 1;
    }
  }
}

checkBundles();
