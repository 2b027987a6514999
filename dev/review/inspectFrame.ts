import {fonts, textVariants} from '../../src/theme/typography';

const TOLERANCE = 1;
const CONTROL_SELECTOR =
  '[role=radio], [role=checkbox], [role=button]:not([aria-hidden=true])';
/** A line may break after a hyphen or a dash, and at any space except a no-break one. */
const WORD_PATTERN = /[^ \n\-–—]+/g;

function listTextNodes(root: Element): Text[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) {
    nodes.push(walker.currentNode as Text);
  }
  return nodes;
}

function isLessonText(node: Text): boolean {
  const element = node.parentElement!;
  return (
    element instanceof HTMLElement &&
    getComputedStyle(element).fontFamily.includes(fonts.lesson)
  );
}

function describeElement(element: Element): string {
  return `"${element.getAttribute('aria-label') ?? element.textContent}"`;
}

function findBrokenWords(node: Text): string[] {
  return [...node.data.matchAll(WORD_PATTERN)]
    .filter(({0: word, index}) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return (
        new Set([...range.getClientRects()].map(rect => Math.round(rect.top)))
          .size > 1
      );
    })
    .map(([word]) => `the word "${word}" is broken across lines`);
}

/** Returns the nearest ancestor that draws a card's outline, or else `frame`. */
function findContainer(element: Element, frame: Element): Element {
  const parent = element.parentElement!;
  return parent === frame || getComputedStyle(parent).borderTopWidth !== '0px'
    ? parent
    : findContainer(parent, frame);
}

/** Leaves out the padding that text keeps for descenders and cancels with a negative margin. */
function getLayoutRect(element: Element): DOMRect {
  const {x, y, width, height} = element.getBoundingClientRect();
  return new DOMRect(
    x,
    y,
    width,
    height + Math.min(0, parseFloat(getComputedStyle(element).marginBottom)),
  );
}

function findClipping(element: Element, frame: Element): string[] {
  const inner = getLayoutRect(element);
  const container = findContainer(element, frame);
  const {left, top} = container.getBoundingClientRect();
  const overflow = Math.max(
    left + container.clientLeft - inner.left,
    top + container.clientTop - inner.top,
    inner.right - (left + container.clientLeft + container.clientWidth),
    inner.bottom - (top + container.clientTop + container.clientHeight),
  );
  return overflow > TOLERANCE
    ? [
        `${describeElement(element)} exceeds its card by ${Math.round(
          overflow,
        )} dp`,
      ]
    : [];
}

/** The digits of a stacked fraction are smaller by design. */
function isFractionPart(element: Element): boolean {
  return (
    /^\d+$/.test(element.textContent) &&
    element.parentElement!.children[1]?.clientHeight === 2
  );
}

function findSmallText(element: Element): string[] {
  const fontSize = parseFloat(getComputedStyle(element).fontSize);
  return fontSize < textVariants.lesson.fontSize && !isFractionPart(element)
    ? [
        `${describeElement(
          element,
        )} is reduced to ${fontSize} dp, because a word in its set is too wide`,
      ]
    : [];
}

function findOverlaps(elements: Element[]): string[] {
  const rects = elements.map(getLayoutRect);
  return rects.flatMap((first, firstIndex) =>
    rects.flatMap((second, secondIndex) => {
      const width =
        Math.min(first.right, second.right) - Math.max(first.left, second.left);
      const height =
        Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
      return firstIndex < secondIndex && Math.min(width, height) > TOLERANCE
        ? [
            `${describeElement(
              elements[firstIndex],
            )} overlaps ${describeElement(elements[secondIndex])}`,
          ]
        : [];
    }),
  );
}

function findScrolling(scrollView: Element): string[] {
  const overflow = scrollView.scrollHeight - scrollView.clientHeight;
  return overflow > TOLERANCE
    ? [`the body needs ${overflow} dp of scrolling`]
    : [];
}

/** Returns the layout problems of the exercise that `frame` shows. */
export function inspectFrame(frame: Element): string[] {
  const scrollView = frame.querySelector('[data-testid=player-scroll-view]')!;
  const textNodes = listTextNodes(scrollView).filter(isLessonText);
  const texts = [...new Set(textNodes.map(node => node.parentElement!))];
  const contents = [
    ...texts,
    ...scrollView.querySelectorAll('[data-testid=exercise-body] [role=img]'),
  ];
  return [
    ...findScrolling(scrollView),
    ...textNodes.flatMap(findBrokenWords),
    ...texts.flatMap(findSmallText),
    ...contents.flatMap(element =>
      findClipping(element, scrollView.firstElementChild!),
    ),
    ...findOverlaps(contents),
    ...findOverlaps([...scrollView.querySelectorAll(CONTROL_SELECTOR)]),
  ];
}
