import {PRESS_THROTTLE_MS} from '../../src/components/pressThrottle';
import {getElementCenter} from './touchscreen';

const SCRIBBLE = [
  {x: 0.1, y: 0.2},
  {x: 0.9, y: 0.3},
  {x: 0.1, y: 0.6},
  {x: 0.9, y: 0.85},
];

function getItemName(item) {
  return item.label ?? item.description;
}

export async function tapButton({page, touchscreen}, name) {
  const button = page.getByRole('button', {name, disabled: false});
  await page.waitForTimeout(PRESS_THROTTLE_MS);
  await button.scrollIntoViewIfNeeded();
  await touchscreen.tapElement(button);
}

/** Goes from Home to the first exercise of a result of `getFixtureLesson`. */
export async function openLesson(player, {subject, lesson}) {
  await tapButton(player, new RegExp(`^${subject.title}, `));
  await tapButton(player, new RegExp(`^${lesson.title}, `));
  const pageCount =
    lesson.introCards.length + (lesson.passage === undefined ? 0 : 1);
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) {
    await tapButton(player, 'Mai departe');
  }
  await tapButton(player, /^Începe$/);
}

export function getTile(page, item) {
  return page.getByRole('button', {
    name: new RegExp(`(^|, )${getItemName(item)}(, corect|$)`),
  });
}

/** Returns the slot, or the tile that lies in it. */
export function getSlot(page, slotName) {
  return page.getByRole('button', {name: new RegExp(`^${slotName}, `)});
}

/** A wrong arrangement swaps the first two items. The items must have distinct names. */
async function dragTiles({page, touchscreen}, slotNames, items, isCorrect) {
  const [first, second, ...others] = items;
  const arrangement = isCorrect ? items : [second, first, ...others];
  for (const [slotIndex, item] of arrangement.entries()) {
    const start = await getElementCenter(getTile(page, item));
    const end = await getElementCenter(getSlot(page, slotNames[slotIndex]));
    if (start.y !== end.y) {
      await touchscreen.drawPath([start, end]);
      await page
        .getByRole('button', {
          name: `${slotNames[slotIndex]}, ${getItemName(item)}`,
        })
        .waitFor();
    }
  }
}

/** Reads the face-down cards from the page, and so finds every pair in one flip. */
async function matchCards({page, touchscreen}, {pairs}) {
  const cards = page.getByRole('button', {
    name: /^Cartonașul/,
    disabled: false,
  });
  for (const pair of pairs) {
    for (const item of [pair.left, pair.right]) {
      const face =
        item.label === undefined
          ? page.locator(`[aria-label="${item.description}"]`)
          : page.getByText(item.label, {exact: true});
      const card = cards
        .and(page.locator('[aria-expanded=false]'))
        .filter({has: face})
        .first();
      const label = await card.getAttribute('aria-label');
      await touchscreen.tapElement(card);
      await page.getByRole('button', {name: `${label}, `}).waitFor();
    }
  }
}

/** Converts strokes from canvas fractions to page coordinates. */
export async function mapStrokesToPage(page, strokes) {
  const canvas = page.getByRole('img', {name: /^Foaie de scris/});
  await getElementCenter(canvas);
  const {x, y, width} = await canvas.boundingBox();
  return strokes.map(stroke =>
    stroke.map(point => ({x: x + point.x * width, y: y + point.y * width})),
  );
}

/** Enters an answer with touch input, without checking it. `player` is `{page, touchscreen}`. */
export async function playExercise(player, {type, payload}, isCorrect) {
  const {page, touchscreen} = player;
  switch (type) {
    case 'choice':
    case 'fillBlank': {
      const name = getItemName(payload.options[payload.correctIndex]);
      const wrongOption = page
        .getByRole('radio', {disabled: false})
        .and(page.locator(`:not([aria-label="${name}"])`));
      return touchscreen.tapElement(
        isCorrect
          ? page.getByRole('radio', {name, exact: true})
          : wrongOption.first(),
      );
    }
    case 'trueFalse':
      return touchscreen.tapElement(
        page.getByRole('radio', {
          name: payload.answer === isCorrect ? 'Adevărat' : 'Fals',
        }),
      );
    case 'countTap':
      for (
        let index = 0;
        index < payload.count - (isCorrect ? 0 : 1);
        index++
      ) {
        await touchscreen.tapElement(page.getByRole('checkbox').nth(index));
      }
      return;
    case 'dragMatch':
      return dragTiles(
        player,
        payload.pairs.map(pair => `Lângă ${getItemName(pair.left)}`),
        payload.pairs.map(pair => pair.right),
        isCorrect,
      );
    case 'order':
      return dragTiles(
        player,
        payload.items.map((_, index) => `Locul ${index + 1}`),
        payload.items,
        isCorrect,
      );
    case 'memory':
      return matchCards(player, payload);
    case 'trace':
      for (const stroke of await mapStrokesToPage(
        page,
        isCorrect ? payload.strokePaths : [SCRIBBLE],
      )) {
        await touchscreen.drawPath(stroke);
      }
  }
}

export async function submitAnswer(player, {type}) {
  if (type !== 'memory') {
    await tapButton(player, /^(Verifică|Gata)$/);
  }
  await player.page.getByTestId('feedback-panel').waitFor();
}
