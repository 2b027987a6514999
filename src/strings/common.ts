import type {Grade} from '../domain/grade';

/** Returns the noun that follows `count`: stea, stele or de stele. */
export function getCountNoun(
  count: number,
  singular: string,
  plural: string,
): string {
  if (count === 1) {
    return singular;
  }
  const remainder = count % 100;
  const needsPreposition = count >= 20 && (remainder === 0 || remainder >= 20);
  return needsPreposition ? `de ${plural}` : plural;
}

export function formatCount(
  count: number,
  singular: string,
  plural: string,
): string {
  return `${count} ${getCountNoun(count, singular, plural)}`;
}

export const gradeNames: Record<Grade, string> = {
  0: 'Clasa pregătitoare',
  1: 'Clasa I',
  2: 'Clasa a II-a',
  3: 'Clasa a III-a',
  4: 'Clasa a IV-a',
};

export const commonStrings = {
  back: 'Înapoi',
  retry: 'Încearcă din nou',
  loading: 'Se încarcă',
  blank: 'spațiu liber',
  formatStars: (count: number): string => formatCount(count, 'stea', 'stele'),
  formatXp: (xp: number): string => `${xp} XP`,
  formatStreak: (count: number): string =>
    `${formatCount(count, 'zi', 'zile')} la rând`,
};

const WORD_JOINER = '\u2060';

/** Forbids a line break at the hyphen of a clitic, as in „s-a” or „dă-mi”, where it is a spelling mistake. */
export function joinClitics(text: string): string {
  return text.replace(/\p{L}+(-\p{L}+)+/gu, word =>
    word.split('-').some(part => part.length <= 2)
      ? word.replaceAll('-', `-${WORD_JOINER}`)
      : word,
  );
}
