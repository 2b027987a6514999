/** Matches a whole number; a space separates its thousands. */
export const NUMBER_PATTERN = String.raw`(?:\d{1,3}(?:\s\d{3})+(?!\d)|\d+)`;

const PREFIX_FACTORS = {
  k: 1000,
  h: 100,
  da: 10,
  '': 1,
  d: 0.1,
  c: 0.01,
  m: 0.001,
};

/** The size of each unit in metres, litres or grams. */
const UNIT_FACTORS = new Map([
  ...Object.entries(PREFIX_FACTORS).flatMap(([prefix, factor]) =>
    ['m', 'l', 'g'].map(base => [prefix + base, factor] as const),
  ),
  ['q', 100_000],
  ['t', 1_000_000],
]);

export type Token =
  | {kind: 'number'; text: string; value: number; unit?: string}
  | {
      kind:
        | 'operator'
        | 'unknown'
        | 'relation'
        | 'open'
        | 'close'
        | 'word'
        | 'punctuation';
      text: string;
    };

const TOKEN_PATTERN = new RegExp(
  [
    // A time, a decimal or an ordinal is not an operand.
    String.raw`(?<word>\d+[:,.]\d+|\d+-?\p{L}[\p{L}²³]*|\p{L}[\p{L}²³-]*)`,
    String.raw`(?<number>${NUMBER_PATTERN})(?:/(?<denominator>\d+)|(?<percent>\s?%))?` +
      String.raw`(?:\s(?<unit>${[...UNIT_FACTORS.keys()].join(
        '|',
      )})(?![\p{L}²³-]))?`,
    // A colon divides only after a space.
    String.raw`(?<operator>[-+−–×·]|(?<=\s):)`,
    String.raw`(?<unknown>[_□]+|(?<=^|\s)\?)`,
    '(?<relation>[=<>≠≤≥])',
    String.raw`(?<open>[(\[])`,
    String.raw`(?<close>[)\]])`,
    String.raw`\S`,
  ].join('|'),
  'gu',
);

export function parseWholeNumber(text: string): number {
  return Number(text.replace(/\s/g, ''));
}

export function tokenize(text: string): Token[] {
  // „1/4 din 20” is a product.
  const symbolicText = text.replace(/(\d\/\d+|%)\sdin\s(?=\d)/g, '$1 × ');
  return [...symbolicText.matchAll(TOKEN_PATTERN)].map((match): Token => {
    const groups = match.groups ?? {};
    if (groups.number !== undefined) {
      const divisor = groups.percent ? 100 : Number(groups.denominator ?? 1);
      const value = parseWholeNumber(groups.number) / divisor;
      return {kind: 'number', text: match[0], value, unit: groups.unit};
    }
    const kinds = [
      'word',
      'unknown',
      'operator',
      'relation',
      'open',
      'close',
    ] as const;
    const kind = kinds.find(name => groups[name] !== undefined);
    return {kind: kind ?? 'punctuation', text: match[0]};
  });
}

export function listUnits(tokens: Token[]): string[] {
  return tokens.flatMap(token => (token.kind === 'number' && token.unit) || []);
}

/** Returns NaN unless `tokens` are one complete expression. */
export function evaluateTokens(
  tokens: Token[],
  convertsUnits: boolean,
): number {
  let index = 0;

  function readFactor(): number {
    const token = tokens[index++];
    if (token?.kind === 'number') {
      const factor = convertsUnits && UNIT_FACTORS.get(token.unit ?? '');
      return token.value * (factor || 1);
    }
    if (token?.kind === 'open') {
      const value = readSum();
      return tokens[index++]?.kind === 'close' ? value : NaN;
    }
    return NaN;
  }

  function isAtOperator(symbols: string): boolean {
    return (
      tokens[index]?.kind === 'operator' && symbols.includes(tokens[index].text)
    );
  }

  function readProduct(): number {
    let value = readFactor();
    while (isAtOperator('×·:')) {
      value =
        tokens[index++].text === ':'
          ? value / readFactor()
          : value * readFactor();
    }
    return value;
  }

  function readSum(): number {
    let value = readProduct();
    while (isAtOperator('+-−–')) {
      value =
        tokens[index++].text === '+'
          ? value + readProduct()
          : value - readProduct();
    }
    return value;
  }

  const value = readSum();
  return index === tokens.length ? value : NaN;
}

/** Returns the value of `text`, in base units, or NaN unless it is one expression. */
export function evaluateExpression(text: string): number {
  return evaluateTokens(tokenize(text), true);
}

/** Tolerates the rounding of fractions. NaN equals nothing. */
export function areEqual(first: number, second: number): boolean {
  return Math.abs(first - second) < 1e-9;
}
