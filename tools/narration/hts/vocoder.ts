import FFT from 'fft.js';
import {
  getCascadeResponse,
  getFirResponse,
  type FrequencyResponse,
} from '../audio/biquad';
import {createNoiseGenerator} from '../audio/noise';
import {SAMPLE_RATE} from '../audio/samples';
import type {SpeechParameters} from './generateParameters';
import type {Voice} from './readVoice';

const FFT_SIZE = 512;
const BIN_COUNT = FFT_SIZE / 2;
/** Samples reserved before each pulse for the pre-ringing of the zero-phase band filters. */
const PRE_RING_LENGTH = 32;
/** Sharpens the formants, which statistical averaging flattens. */
const POSTFILTER_STRENGTH = 0.6;
/** The postfilter leaves the gain and the spectral tilt (coefficients 0 and 1) alone. */
const FIRST_FORMANT_COEFFICIENT = 2;
/** Frequencies above this one are lowered, so that 10.5 kHz comes out at 7 kHz. */
const COMPRESSION_START_HZ = 4500;
const COMPRESSION_RATIO = 2.4;

function interpolateTrack(track: Float64Array, frame: number): number {
  const index = Math.floor(frame);
  const next = track[Math.min(index + 1, track.length - 1)];
  return track[index] + (next - track[index]) * (frame - index);
}

/** Returns the pitch in Hz at a fractional `frame`, or 0 where it is unvoiced. */
function interpolatePitch(logPitch: Float64Array, frame: number): number {
  const index = Math.floor(frame);
  if (logPitch[index] === 0) {
    return 0;
  }
  return Math.exp(
    logPitch[index + 1] > 0
      ? interpolateTrack(logPitch, frame)
      : logPitch[index],
  );
}

/**
 * Returns the frequency of the voice's spectrum that `bin` reproduces, in
 * radians per sample. Most of the voice's s, ț and f lies above the clips'
 * 7 kHz bandwidth, and would vanish without the compression.
 */
function getSourceFrequency(bin: number, sourceSampleRate: number): number {
  const hertz = (bin * SAMPLE_RATE) / FFT_SIZE;
  const excess = Math.max(0, hertz - COMPRESSION_START_HZ);
  const sourceHertz = hertz + excess * (COMPRESSION_RATIO - 1);
  return Math.min(Math.PI, (2 * Math.PI * sourceHertz) / sourceSampleRate);
}

function warpFrequency(frequency: number, allPassConstant: number): number {
  return (
    frequency +
    2 *
      Math.atan2(
        allPassConstant * Math.sin(frequency),
        1 - allPassConstant * Math.cos(frequency),
      )
  );
}

/**
 * A pitch-synchronous mixed-excitation vocoder. For each pitch period it
 * multiplies the spectrum of a pulse and of noise by the minimum-phase
 * envelope, and adds the inverse transform to the output. The frequency domain
 * makes the postfilter, the equalizer and resampling to `SAMPLE_RATE` cheap.
 */
export class Vocoder {
  private readonly fft = new FFT(FFT_SIZE);
  private readonly frameLength: number;
  /** Tables indexed by bin, then by cepstral coefficient or band. */
  private readonly cosines: Float64Array[];
  private readonly sines: Float64Array[];
  private readonly bandGains: Float64Array[];
  private readonly equalizer: FrequencyResponse[];

  private readonly cepstrum: Float64Array;
  private readonly noiseShares: Float64Array;
  private readonly magnitudes = new Float64Array(BIN_COUNT);
  private readonly phases = new Float64Array(BIN_COUNT);
  private readonly noise = new Float64Array(FFT_SIZE);
  /** Complex values, with real and imaginary parts interleaved. */
  private readonly spectrum = new Float64Array(2 * FFT_SIZE);
  private readonly response = new Float64Array(2 * FFT_SIZE);

  constructor({model, bandFilters, equalizer}: Voice) {
    this.frameLength = model.frameSeconds * SAMPLE_RATE;
    this.cepstrum = new Float64Array(model.cepstrum.dimensionCount);
    this.noiseShares = new Float64Array(bandFilters.length);

    const frequencies = Array.from({length: BIN_COUNT}, (_, bin) =>
      getSourceFrequency(bin, model.sampleRate),
    );
    const warped = frequencies.map(frequency =>
      warpFrequency(frequency, model.allPassConstant),
    );
    this.cosines = warped.map(frequency =>
      this.cepstrum.map((_, order) => Math.cos(order * frequency)),
    );
    this.sines = warped.map(frequency =>
      this.cepstrum.map((_, order) => Math.sin(order * frequency)),
    );
    this.bandGains = frequencies.map(frequency =>
      Float64Array.from(
        bandFilters,
        taps => getFirResponse(taps, frequency).magnitude,
      ),
    );
    this.equalizer = frequencies.map(frequency =>
      getCascadeResponse(equalizer, frequency),
    );
  }

  synthesize(parameters: SpeechParameters): Float32Array {
    const sampleCount = Math.round(
      parameters.logPitch.length * this.frameLength,
    );
    const output = new Float32Array(sampleCount + FFT_SIZE);
    const generateNoise = createNoiseGenerator();
    let position = 0;
    while (position < sampleCount) {
      const frame = position / this.frameLength;
      const pitch = interpolatePitch(parameters.logPitch, frame);
      const period = pitch > 0 ? SAMPLE_RATE / pitch : this.frameLength;
      const start = Math.floor(position);

      this.loadFrame(parameters, frame, pitch > 0);
      this.computeEnvelope();
      this.computeExcitation(period, generateNoise);
      this.filterExcitation(PRE_RING_LENGTH + position - start);
      for (let index = 0; index < FFT_SIZE; index++) {
        output[start + index] += this.response[2 * index];
      }
      position += period;
    }
    return output.subarray(PRE_RING_LENGTH, PRE_RING_LENGTH + sampleCount);
  }

  private loadFrame(
    parameters: SpeechParameters,
    frame: number,
    isVoiced: boolean,
  ): void {
    parameters.cepstrum.forEach((track, order) => {
      this.cepstrum[order] = interpolateTrack(track, frame);
    });
    parameters.aperiodicity.forEach((track, band) => {
      this.noiseShares[band] = isVoiced
        ? Math.min(1, 10 ** (interpolateTrack(track, frame) / 10))
        : 1;
    });
  }

  /** Fills `magnitudes` and `phases`. The postfilter keeps the energy of the envelope. */
  private computeEnvelope(): void {
    const {cepstrum, magnitudes, phases} = this;
    let plainEnergy = 0;
    let sharpenedEnergy = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const cosines = this.cosines[bin];
      const sines = this.sines[bin];
      let formantLevel = 0;
      let formantPhase = 0;
      for (
        let order = FIRST_FORMANT_COEFFICIENT;
        order < cepstrum.length;
        order++
      ) {
        formantLevel += cepstrum[order] * cosines[order];
        formantPhase -= cepstrum[order] * sines[order];
      }
      const plainLevel = cepstrum[0] + cepstrum[1] * cosines[1] + formantLevel;
      magnitudes[bin] = Math.exp(
        plainLevel + POSTFILTER_STRENGTH * formantLevel,
      );
      phases[bin] =
        (1 + POSTFILTER_STRENGTH) * formantPhase - cepstrum[1] * sines[1];
      plainEnergy += Math.exp(2 * plainLevel);
      sharpenedEnergy += magnitudes[bin] * magnitudes[bin];
    }
    const gain = Math.sqrt(plainEnergy / sharpenedEnergy);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      magnitudes[bin] *= gain * this.equalizer[bin].magnitude;
      phases[bin] += this.equalizer[bin].phase;
    }
  }

  /** Fills `spectrum` with one period of noise and one pulse of equal power, mixed by band. */
  private computeExcitation(period: number, generateNoise: () => number): void {
    const {noise, noiseShares, spectrum} = this;
    noise.fill(0);
    for (let index = 0; index < period; index++) {
      noise[index] = generateNoise();
    }
    this.fft.realTransform(spectrum, noise);
    const pulse = Math.sqrt(period);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const bandGains = this.bandGains[bin];
      let noiseGain = 0;
      let pulseGain = 0;
      for (let band = 0; band < noiseShares.length; band++) {
        noiseGain += bandGains[band] * noiseShares[band];
        pulseGain += bandGains[band] * (1 - noiseShares[band]);
      }
      spectrum[2 * bin] = spectrum[2 * bin] * noiseGain + pulse * pulseGain;
      spectrum[2 * bin + 1] *= noiseGain;
    }
  }

  /** Fills `response` with the excitation, filtered by the envelope and delayed by `delay` samples. */
  private filterExcitation(delay: number): void {
    const {magnitudes, phases, spectrum} = this;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const phase = phases[bin] - (2 * Math.PI * bin * delay) / FFT_SIZE;
      const filterReal = magnitudes[bin] * Math.cos(phase);
      const filterImaginary = magnitudes[bin] * Math.sin(phase);
      const real = spectrum[2 * bin];
      const imaginary = spectrum[2 * bin + 1];
      spectrum[2 * bin] = real * filterReal - imaginary * filterImaginary;
      spectrum[2 * bin + 1] = real * filterImaginary + imaginary * filterReal;
    }
    const nyquistIndex = 2 * BIN_COUNT;
    spectrum.fill(0, nyquistIndex, nyquistIndex + 2);
    this.fft.completeSpectrum(spectrum);
    this.fft.inverseTransform(this.response, spectrum);
  }
}
