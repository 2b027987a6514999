/** A second-order filter section: `[b0, b1, b2]` over `[a0, a1, a2]`. */
export type Biquad = {numerator: number[]; denominator: number[]};

export type FrequencyResponse = {magnitude: number; phase: number};

/** Returns the response of an FIR filter at `frequency`, in radians per sample. */
export function getFirResponse(
  taps: number[],
  frequency: number,
): FrequencyResponse {
  let real = 0;
  let imaginary = 0;
  taps.forEach((tap, delay) => {
    real += tap * Math.cos(frequency * delay);
    imaginary -= tap * Math.sin(frequency * delay);
  });
  return {
    magnitude: Math.hypot(real, imaginary),
    phase: Math.atan2(imaginary, real),
  };
}

/** Returns the response of a cascade of sections at `frequency`, in radians per sample. */
export function getCascadeResponse(
  sections: Biquad[],
  frequency: number,
): FrequencyResponse {
  const response = {magnitude: 1, phase: 0};
  for (const section of sections) {
    const numerator = getFirResponse(section.numerator, frequency);
    const denominator = getFirResponse(section.denominator, frequency);
    response.magnitude *= numerator.magnitude / denominator.magnitude;
    response.phase += numerator.phase - denominator.phase;
  }
  return response;
}

export function applyBiquad(
  samples: Float32Array,
  {numerator, denominator}: Biquad,
): Float32Array {
  const [b0, b1, b2] = numerator.map(value => value / denominator[0]);
  const [, a1, a2] = denominator.map(value => value / denominator[0]);
  const output = new Float32Array(samples.length);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < samples.length; index++) {
    const filtered = b0 * samples[index] + state1;
    state1 = b1 * samples[index] - a1 * filtered + state2;
    state2 = b2 * samples[index] - a2 * filtered;
    output[index] = filtered;
  }
  return output;
}
