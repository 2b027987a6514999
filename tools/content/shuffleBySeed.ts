import {hashText} from './hashText';

/** Returns `elements` in an order that depends only on `seed`. */
export function shuffleBySeed<Element>(
  elements: Element[],
  seed: string,
): Element[] {
  return elements
    .map((element, index) => ({element, key: hashText(`${seed}:${index}`)}))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({element}) => element);
}
