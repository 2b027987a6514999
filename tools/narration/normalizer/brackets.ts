import {isOperator} from './operands';
import type {Token} from './tokens';

const BRACKET_READINGS: Record<string, string> = {
  '(': ', deschid paranteza ,',
  ')': ', închid paranteza ,',
  '[': ', deschid paranteza pătrată ,',
  ']': ', închid paranteza pătrată ,',
};

/** Names a bracket that groups an operation. Any other bracket is a pause. */
export function readBracket(bracket: Token): string {
  const group = listGroupTokens(bracket);
  const isOperandGroup =
    isOperator(group[0].previous) || isOperator(group.at(-1)?.next);
  return isOperandGroup && group.some(isOperator)
    ? BRACKET_READINGS[bracket.text]
    : ',';
}

/** Returns `bracket`, its matching bracket and the tokens between them, in text order. */
function listGroupTokens(bracket: Token): Token[] {
  const isOpening = getDepthChange(bracket) > 0;
  const tokens: Token[] = [];
  let depth = 0;
  let token: Token | undefined = bracket;
  do {
    tokens.push(token);
    depth += getDepthChange(token);
    token = isOpening ? token.next : token.previous;
  } while (token !== undefined && depth !== 0);
  return isOpening ? tokens : tokens.reverse();
}

function getDepthChange({text}: Token): number {
  if (text === '(' || text === '[') {
    return 1;
  }
  return text === ')' || text === ']' ? -1 : 0;
}
