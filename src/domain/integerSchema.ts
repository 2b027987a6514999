import * as v from 'valibot';

/** Accepts an integer from `minimum` to `maximum`, both inclusive. */
export function createIntegerSchema(
  minimum: number,
  maximum: number = Number.MAX_SAFE_INTEGER,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}
