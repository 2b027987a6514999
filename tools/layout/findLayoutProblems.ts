import path from 'node:path';
import {chromium} from 'playwright-core';
import type {PreviewServer} from 'vite';
import type {Unit} from '../../src/domain/content/pack';
import {findChromiumPath} from './findChromiumPath';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');
const PAGE_PATH = 'review/layoutCheck.html';

/** Defined in the page by dev/review/layoutCheck.tsx. */
declare function checkUnitLayout(
  unitId: string,
  grade: number,
): Promise<string[]>;

/** Builds the layout page for production into `outputDirectory` and serves it with the pack. */
async function servePage(
  packDirectory: string,
  outputDirectory: string,
): Promise<PreviewServer> {
  const {build, preview} = await import('vite');
  process.env.PACK_DIRECTORY = packDirectory;
  const config = {
    configFile: path.join(DEV_DIRECTORY, 'vite.config.mts'),
    logLevel: 'error' as const,
    build: {
      outDir: outputDirectory,
      rolldownOptions: {input: path.join(DEV_DIRECTORY, PAGE_PATH)},
    },
    preview: {port: 0},
  };
  await build(config);
  return preview(config);
}

/** Renders every exercise of `units` in Chromium, and returns one line per problem. */
export async function findLayoutProblems(
  units: Unit[],
  packDirectory: string,
  outputDirectory: string,
): Promise<string[]> {
  const server = await servePage(packDirectory, outputDirectory);
  try {
    const browser = await chromium.launch({
      executablePath: findChromiumPath(),
    });
    try {
      // Reduced motion puts every tile in its final position at once.
      const page = await browser.newPage({reducedMotion: 'reduce'});
      const pageFailure = new Promise<never>((_resolve, reject) =>
        page.on('pageerror', reject),
      );
      await Promise.race([
        pageFailure,
        page.goto(server.resolvedUrls!.local[0] + PAGE_PATH),
      ]);
      const problems: string[] = [];
      for (const {id, grade} of units) {
        const unitProblems = page.evaluate(
          unit => checkUnitLayout(unit.id, unit.grade),
          {id, grade},
        );
        problems.push(...(await Promise.race([pageFailure, unitProblems])));
      }
      return problems;
    } finally {
      await browser.close();
    }
  } finally {
    await server.close();
  }
}
