import { createRandomEnvelope } from '@/scripts/audio/dsp/envelope';
import { createRandom } from '@/scripts/audio/dsp/random';
import { addEvent, createSignal, LOOP_SECONDS, SAMPLE_RATE_HZ } from '@/scripts/audio/dsp/signal';
import { convolveCircular } from '@/scripts/audio/dsp/spectrum';

test('an event that passes the end of the signal wraps to its start', () => {
  const signal = createSignal(4);

  addEvent(signal, Float32Array.of(1, 2, 3), {
    startSeconds: 3 / SAMPLE_RATE_HZ,
    gain: 1,
    pan: -1,
  });

  expect([...signal[0]]).toEqual([2, 3, 0, 1]);
});

test('the tail of a convolution wraps to the start', () => {
  const impulse = Float32Array.of(0, 0, 0, 0, 0, 0, 0, 1);

  const output = convolveCircular(impulse, Float32Array.of(3, 2, 1));

  expect([...output]).toEqual([2, 1, 0, 0, 0, 0, 0, 3].map((value) => expect.closeTo(value)));
});

test('a random envelope has the same value at both ends of the loop', () => {
  const getValue = createRandomEnvelope(createRandom(1), 5);

  expect(getValue(LOOP_SECONDS)).toBeCloseTo(getValue(0), 9);
});
