import * as v from 'valibot';

/** Accepts an array of `minimumLength` to `maximumLength` elements. */
export function createListSchema<Input, Output>(
  elementSchema: v.GenericSchema<Input, Output>,
  minimumLength: number,
  maximumLength: number,
): v.GenericSchema<Input[], Output[]> {
  return v.pipe(
    v.array(elementSchema),
    v.minLength(minimumLength),
    v.maxLength(maximumLength),
  );
}
