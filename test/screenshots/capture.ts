import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import pLimit from 'p-limit';
import {runCommand} from '../../tools/content/runCommand';
import {openApp, startPreview} from '../support/preview';
import {createTouchscreen} from '../support/touchscreen';
import {adultScenarios} from './adultScenarios';
import {childScenarios} from './childScenarios';

const OUTPUT_DIRECTORY = 'build/screenshots';
const DEFAULT_SIZES = ['360x640', '390x844', '1024x768'];
const SETTLE_DURATION_MS = 900;
const CONCURRENT_PAGE_COUNT = 3;

const scenarios = {...adultScenarios, ...childScenarios};

async function runScenario(preview, size, scenarioName) {
  const [width, height] = size.split('x').map(Number);
  let page;

  async function launchApp(options = {}) {
    await page?.context().close();
    ({page} = await openApp(preview, {width, height, ...options}));
    return {page, touchscreen: await createTouchscreen(page)};
  }

  async function capture(stateName) {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        size,
        `${scenarioName}-${stateName}.png`,
      ),
    });
  }

  try {
    await scenarios[scenarioName]({launchApp, capture});
  } catch (error) {
    console.error(
      `Scenario ${scenarioName} failed at ${size}: ${error.message}`,
    );
    process.exitCode = 1;
  }
  await page?.context().close();
}

runCommand(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {size: {type: 'string', multiple: true, default: DEFAULT_SIZES}},
  });
  const scenarioNames =
    positionals.length > 0 ? positionals : Object.keys(scenarios);
  const unknownName = scenarioNames.find(name => !(name in scenarios));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown scenario "${unknownName}". Expected one of: ${Object.keys(
        scenarios,
      ).join(', ')}.`,
    );
  }
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  const preview = await startPreview();
  const limitConcurrency = pLimit(CONCURRENT_PAGE_COUNT);
  await Promise.all(
    values.size.flatMap(size =>
      scenarioNames.map(name =>
        limitConcurrency(() => runScenario(preview, size, name)),
      ),
    ),
  );
  await preview.close();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}.`);
});
