import {spellLetterNames, spellSound} from './letters';
import {joinDisplayText, type Span} from './marks';
import {findLoneSymbolName} from './readSymbol';
import {readToken} from './readToken';
import {SpeechTextError} from './speechTextError';
import {assembleWords, splitReading, type SpokenWord} from './spokenWords';
import {areAdjacent, linkTokens, tokenize, type Token} from './tokens';
import {bindNumberSpaces} from './units';

const WORD_SPELLERS = {
  sound: spellSound,
  letter: spellLetterNames,
  syllables: spellSyllables,
};

/** Returns the words spoken for the spans of one text. */
export function readSpans(spans: Span[]): SpokenWord[] {
  const lineText = joinDisplayText(spans);
  const symbolName = findLoneSymbolName(lineText);
  if (symbolName !== undefined && spans.every(({kind}) => kind === 'plain')) {
    return assembleWords([{text: symbolName, language: 'ro', offset: 0}]);
  }
  const tokens: Token[] = [];
  let startOffset = 0;
  for (const span of spans) {
    const endOffset = startOffset + span.displayText.length;
    const spanTokens = tokenize(lineText, startOffset, endOffset);
    if (span.kind === 'say' && spanTokens.length === 0) {
      // The mark shows only quotation marks, and its reading needs a token.
      spanTokens.push({
        kind: 'symbol',
        text: span.displayText,
        lineText,
        offset: startOffset,
        language: 'ro',
      });
    }
    tokens.push(...applyMark(span, spanTokens));
    startOffset = endOffset;
  }
  linkTokens(tokens);
  return assembleWords(
    tokens.map(token => ({
      text: readToken(token),
      language: token.language,
      offset: token.offset,
      isLetter: token.isMarkedLetter ?? isLoneCapital(token),
    })),
  );
}

/** A capital after a lower-case word, as in "litera A", is a letter unless it is a Roman numeral. */
function isLoneCapital(token: Token): boolean {
  return (
    token.language === 'ro' &&
    /^[A-ZĂÂÎȘȚ]$/.test(token.text) &&
    /\p{Ll}$/u.test(token.previous?.text ?? '') &&
    readToken(token) === spellLetterNames(token.text)
  );
}

function applyMark(span: Span, tokens: Token[]): Token[] {
  switch (span.kind) {
    case 'plain':
      return tokens;
    case 'en':
      return tokens.map(token => ({...token, language: 'en'}));
    case 'say':
      return distributeSpokenText(span.spokenText, tokens);
    default: {
      const spellWord = WORD_SPELLERS[span.kind];
      if (/\d/.test(span.displayText)) {
        throw new SpeechTextError(
          `The mark "<${span.kind}:${span.displayText}>" must not contain digits.`,
        );
      }
      return tokens.map(token =>
        token.kind === 'word'
          ? {
              ...token,
              markedReading: spellWord(token.text),
              isMarkedLetter: span.kind !== 'syllables',
            }
          : token,
      );
    }
  }
}

function spellSyllables(word: string): string {
  return word
    .toLowerCase()
    .split('-')
    .map(syllable => `${syllable} ,`)
    .join(' ');
}

/** Spreads the reading of `spokenText` over the displayed words, so the highlight advances. */
function distributeSpokenText(spokenText: string, tokens: Token[]): Token[] {
  const spokenTokens = tokenize(
    bindNumberSpaces(spokenText),
    0,
    spokenText.length,
  );
  linkTokens(spokenTokens);
  const parts = spokenTokens.map(readToken).flatMap(splitReading);
  const wordStartTokens = tokens.filter(
    (token, index) => !areAdjacent(tokens[index - 1], token),
  );
  const getStartIndex = (wordIndex: number): number =>
    Math.ceil((wordIndex * parts.length) / wordStartTokens.length);
  return tokens.map(token => {
    const wordIndex = wordStartTokens.indexOf(token);
    const tokenParts =
      wordIndex === -1
        ? []
        : parts.slice(getStartIndex(wordIndex), getStartIndex(wordIndex + 1));
    return {...token, markedReading: tokenParts.join(' ')};
  });
}
