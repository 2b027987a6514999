import {getItemValue, type ExerciseOf} from '../content/exercise';

export function isOptionCorrect(
  {options, correctIndex}: ExerciseOf<'choice' | 'fillBlank'>['payload'],
  optionIndex: number,
): boolean {
  return (
    getItemValue(options[optionIndex]) === getItemValue(options[correctIndex])
  );
}
