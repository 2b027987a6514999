import {
  areEqual,
  evaluateTokens,
  listUnits,
  NUMBER_PATTERN,
  parseWholeNumber,
  tokenize,
  type Token,
} from './expression';

/** An equation or comparison whose two sides have known values. */
interface Relation {
  text: string;
  isTrue: boolean;
}

const COMPARATORS: Record<string, (left: number, right: number) => boolean> = {
  '=': areEqual,
  '≠': (left, right) => !areEqual(left, right),
  '<': (left, right) => left < right && !areEqual(left, right),
  '>': (left, right) => left > right && !areEqual(left, right),
  '≤': (left, right) => left < right || areEqual(left, right),
  '≥': (left, right) => left > right || areEqual(left, right),
};

const OPERAND = `(${NUMBER_PATTERN}|___|\\?)`;
const REMAINDER_PATTERN = new RegExp(
  String.raw`${OPERAND}\s:\s${OPERAND}\s=\s${OPERAND},?\s\(?(?:(?:și|cu|iar)\s)?` +
    String.raw`(?:rest(?:ul)?(?:\seste)?|rămâne?)\s${OPERAND}\)?`,
  'g',
);

/** After these words a number is an argument, as in „dublul lui 4 = 8”. */
const FUNCTION_WORD_PATTERN = /^(din|lui|ori|plus|minus|x)$/i;
/** Before these words a number is not a value, as in „30 + 20 = 5 zeci”. */
const MULTIPLIER_WORD_PATTERN =
  /^(zec[ei]|sut[ăe]|mi[ei]|milio\p{L}+|din|ori|plus|minus|x|[ZSM])$/u;

const WORDED_RELATIONS: [RegExp, string][] = [
  [/ (este|e) mai mare decât /, ' > '],
  [/ (este|e) mai mic[ă]? decât /, ' < '],
  [/ (este egal[ă]? cu|fac|face|este) /, ' = '],
];

function isProse({kind}: Token): boolean {
  return kind === 'word' || kind === 'punctuation';
}

/** Splits `tokens` at those that `isSeparator` accepts, keeping each part's neighbours. */
function splitTokens(
  tokens: Token[],
  isSeparator: (token: Token) => boolean,
): {tokens: Token[]; before?: Token; after?: Token}[] {
  const parts: ReturnType<typeof splitTokens> = [{tokens: []}];
  for (const token of tokens) {
    const part = parts[parts.length - 1];
    if (isSeparator(token)) {
      part.after = token;
      parts.push({tokens: [], before: token});
    } else {
      part.tokens.push(token);
    }
  }
  return parts;
}

/** Removes the brackets that belong to the prose around an expression. */
function trimProseBrackets(tokens: Token[]): Token[] {
  const countKind = (kind: Token['kind']): number =>
    tokens.filter(token => token.kind === kind).length;
  const openSurplus = countKind('open') - countKind('close');
  const lastKind = tokens.at(-1)?.kind;
  if (lastKind === 'open' || (openSurplus < 0 && lastKind === 'close')) {
    return tokens.slice(0, -1);
  }
  return openSurplus > 0 && tokens[0].kind === 'open'
    ? tokens.slice(1)
    : tokens;
}

/** Evaluates the chain `a = b < c` between the prose tokens `before` and `after`. */
function evaluateChain(
  chain: Token[],
  before?: Token,
  after?: Token,
): Relation[] {
  const sides = splitTokens(chain, token => token.kind === 'relation');
  const convertsUnits = new Set(listUnits(chain)).size > 1;
  const values = sides.map(({tokens}) =>
    convertsUnits && listUnits(tokens).length === 0
      ? NaN
      : evaluateTokens(trimProseBrackets(tokens), convertsUnits),
  );
  if (FUNCTION_WORD_PATTERN.test(before?.text ?? '')) {
    values[0] = NaN;
  }
  if (MULTIPLIER_WORD_PATTERN.test(after?.text ?? '')) {
    values[values.length - 1] = NaN;
  }
  // „ora 15 = 3 după-amiaza” equates two things, not two numbers.
  const isLabelled =
    /^\d+=\d+$/.test(chain.map(token => token.text).join('')) &&
    [before, after].some(token => token?.kind === 'word');

  return sides.slice(1).flatMap(({tokens, before: sign}, index) => {
    const [left, right] = values.slice(index);
    if (!sign || isLabelled || Number.isNaN(left) || Number.isNaN(right)) {
      return [];
    }
    const text = [...sides[index].tokens, sign, ...tokens]
      .map(token => token.text)
      .join(' ');
    return [{text, isTrue: COMPARATORS[sign.text](left, right)}];
  });
}

function findRemainderRelations(text: string): Relation[] {
  return [...text.matchAll(REMAINDER_PATTERN)].flatMap(([match, ...groups]) => {
    const operands = groups.map(parseWholeNumber);
    const [dividend, divisor, quotient, remainder] = operands;
    const isTrue =
      remainder < divisor && dividend === divisor * quotient + remainder;
    return operands.some(Number.isNaN) ? [] : [{text: match, isTrue}];
  });
}

/** Returns whether `text` is mathematical notation alone, apart from a final full stop. */
export function isNotationOnly(text: string): boolean {
  const rest = text.replace(REMAINDER_PATTERN, '').replace(/\.$/, '');
  return !tokenize(rest).some(isProse);
}

/** Rewrites „7 este mai mare decât 5” as `7 > 5`, when no other word is present. */
export function convertWordedRelation(text: string): string {
  const candidates = WORDED_RELATIONS.map(([pattern, sign]) =>
    text.replace(pattern, sign),
  );
  return candidates.find(isNotationOnly) ?? text;
}

/** Returns the relations of `text` that can be evaluated without reading its prose. */
export function findRelations(text: string): Relation[] {
  const tokens = tokenize(
    convertWordedRelation(text).replace(REMAINDER_PATTERN, ';'),
  );
  return [
    ...findRemainderRelations(text),
    ...splitTokens(tokens, isProse).flatMap(chain =>
      evaluateChain(chain.tokens, chain.before, chain.after),
    ),
  ];
}
