import type { StereoSignal } from '@/scripts/audio/dsp/signal';
import { SAMPLE_RATE_HZ, TWO_PI } from '@/scripts/audio/dsp/signal';
import { measureOctaveBandsDb, OCTAVE_CENTERS_HZ } from '@/scripts/audio/measurement/levels';
import { measureLoopClickDb, measureLoopDipDb } from '@/scripts/audio/measurement/loopPoint';

function createTone(frequencyHz: number): StereoSignal {
  const samples = new Float32Array(SAMPLE_RATE_HZ).map((_, index) =>
    Math.sin((TWO_PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
  return [samples, samples];
}

test('a tone of whole cycles measures no click', () => {
  expect(measureLoopClickDb(createTone(200))).toBeCloseTo(0, 1);
});

test('a tone cut in mid-cycle measures a click', () => {
  expect(measureLoopClickDb(createTone(200.25))).toBeGreaterThan(20);
});

test('25 ms of leading silence measures a 3 dB dip', () => {
  const tone = createTone(200);
  tone[0].fill(0, 0, Math.round(0.025 * SAMPLE_RATE_HZ));

  expect(measureLoopDipDb(tone)).toBeCloseTo(3, 1);
});

test('the loudest octave band of a tone is the one that contains it', () => {
  const bandsDb = measureOctaveBandsDb(createTone(1300));

  expect(OCTAVE_CENTERS_HZ[bandsDb.indexOf(Math.max(...bandsDb))]).toBe(1000);
});
