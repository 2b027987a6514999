import {UNKNOWN_MARK} from '../../../src/domain/content/figure';
import {OPERATOR_NAMES} from './vocabulary';

const pluralRules = new Intl.PluralRules('ro');

/** Returns „un leu”, „5 lei” or „20 de lei”. */
export function formatQuantity(
  count: number,
  singularPhrase: string,
  plural: string,
): string {
  if (count === 1) {
    return singularPhrase;
  }
  return pluralRules.select(count) === 'few'
    ? `${count} ${plural}`
    : `${count} de ${plural}`;
}

/** Repeats `name` without inflecting it: „măr, de 5 ori”. */
export function formatRepetition(name: string, count: number): string {
  return count === 1
    ? `${name}, o dată`
    : `${name}, de ${formatQuantity(count, 'o dată', 'ori')}`;
}

export function describeLabel(label: string): string {
  if (label === UNKNOWN_MARK) {
    return 'semnul întrebării';
  }
  return label === '' ? 'căsuță goală' : label;
}

export function joinWithOperator(
  descriptions: string[],
  operator?: keyof typeof OPERATOR_NAMES,
): string {
  return descriptions.join(operator ? `; ${OPERATOR_NAMES[operator]}; ` : '; ');
}

/** Joins the parts that are present with a comma. */
export function joinClauses(
  ...clauses: (string | false | undefined)[]
): string {
  return clauses.filter(Boolean).join(', ');
}
