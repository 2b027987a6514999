import {createOrder} from '../../../test/support/exerciseBuilders';
import {createOrderLayout} from './orderLayout';

const {items} = createOrder([
  'ianuarie',
  'februarie',
  'martie',
  'aprilie',
  'mai',
]).payload;
const SHORT_BOX = {width: 320, height: 330, fontScale: 1};

test('five items are rearranged in place in a short box', () => {
  const {tray, height} = createOrderLayout(items, SHORT_BOX);
  expect(tray).toBeNull();
  expect(height).toBeLessThanOrEqual(SHORT_BOX.height);
});

test('five items get a tray in a tall box', () => {
  expect(
    createOrderLayout(items, {width: 350, height: 500, fontScale: 1}).tray
      .rects,
  ).toHaveLength(5);
});

test('a font scale of 2 doubles the text and lets the rows exceed the box', () => {
  const sentences = createOrder([
    'Citesc problema încet.',
    'Aleg operația potrivită.',
    'Verific rezultatul final.',
  ]).payload.items;
  const {slots, height} = createOrderLayout(sentences, {
    width: 280,
    height: 200,
    fontScale: 2,
  });
  expect(slots.itemLayout.fontSize).toBe(38);
  expect(height).toBeGreaterThan(200);
});

function getSlotTops(labels) {
  return createOrderLayout(
    createOrder(labels).payload.items,
    SHORT_BOX,
  ).slots.rects.map(rect => rect.y);
}

test('syllables get one line of slots', () => {
  expect(getSlotTops(['lo', 'co', 'mo', 'ti', 'vă'])).toEqual([0, 0, 0, 0, 0]);
});

test('a sentence that exceeds one line continues on a second', () => {
  const [first, second, third, fourth] = getSlotTops([
    'Frunzele',
    'nucului',
    'au',
    'căzut.',
  ]);
  expect([second, fourth]).toEqual([first, third]);
  expect(third).toBeGreaterThan(first);
});

test('long words that form no sentence get a list', () => {
  expect(
    new Set(getSlotTops(['străbunica', 'bunica', 'mama', 'fiica'])).size,
  ).toBe(4);
});
