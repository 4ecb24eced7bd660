import { spawnSync } from 'node:child_process';

import type { StereoSignal } from './dsp/signal';
import {
  AAC_FRAME_SAMPLE_COUNT,
  createSignal,
  mapChannels,
  SAMPLE_RATE_HZ,
  sliceCircular,
} from './dsp/signal';

const CHANNEL_COUNT = 2;

/** About 6 s, which also lets the encoder's rate control settle. */
const PADDING_FRAME_COUNT = 256;
const RAW_FORMAT = ['-f', 'f32le', '-ar', `${SAMPLE_RATE_HZ}`, '-ac', `${CHANNEL_COUNT}`];
const RAW_INPUT = [...RAW_FORMAT, '-i', 'pipe:0'];
const REPRODUCIBLE_OUTPUT = ['-fflags', '+bitexact', '-flags:a', '+bitexact'];
const AAC_OPTIONS = [
  ...['-c:a', 'aac', '-b:a', '96k', '-movflags', '+faststart'],
  // The default timescale of 1,000 would round the edit list's duration to a millisecond.
  ...['-movie_timescale', `${SAMPLE_RATE_HZ}`],
];
const ENCODER_OPTIONS = {
  pcm: ['-c:a', 'pcm_s16le'],
  // The default coder substitutes noise in bands that get few bits; the fast coder zeroes them.
  aacNoise: AAC_OPTIONS,
  // On sustained tones the fast coder leaves about 20 dB less error than the default.
  aacTonal: [
    ...AAC_OPTIONS,
    ...['-aac_coder', 'fast', '-cutoff', '13000'],
    // Noise substitution and intensity stereo are disabled.
    ...['-aac_pns', '0', '-aac_is', '0'],
  ],
};

export type Encoding = keyof typeof ENCODER_OPTIONS;

export interface Loudness {
  integratedLufs: number;
  maximumMomentaryLufs: number;
  truePeakDbtp: number;
}

function runFfmpeg(args: readonly string[], input?: Float32Array): { data: Buffer; log: string } {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], {
    input,
    maxBuffer: Infinity,
  });
  if (result.error) throw new Error('Could not run ffmpeg from PATH.', { cause: result.error });
  const log = result.stderr.toString();
  if (result.status !== 0) throw new Error(`ffmpeg exited with status ${result.status}:\n${log}`);
  return { data: result.stdout, log };
}

function interleaveChannels(signal: StereoSignal): Float32Array {
  return new Float32Array(signal[0].length * CHANNEL_COUNT).map(
    (_, index) => signal[index % CHANNEL_COUNT][Math.floor(index / CHANNEL_COUNT)],
  );
}

export function encodeFile(
  signal: StereoSignal,
  filePath: string,
  encoding: Encoding,
  extraOptions: readonly string[] = [],
): void {
  runFfmpeg(
    [...RAW_INPUT, ...ENCODER_OPTIONS[encoding], ...extraOptions, ...REPRODUCIBLE_OUTPUT, filePath],
    interleaveChannels(signal),
  );
}

/**
 * Encoding silence beyond the ends of a loop leaves a click at the loop point. This
 * encodes the loop with its own wrapped audio on both sides, then drops the padding's packets.
 */
export function encodeLoopFile(signal: StereoSignal, filePath: string, encoding: Encoding): void {
  const paddingSize = PADDING_FRAME_COUNT * AAC_FRAME_SAMPLE_COUNT;
  const padded = sliceCircular(signal, -paddingSize, signal[0].length + 2 * paddingSize);
  // The range has one packet more than the loop has frames; the first primes the decoder.
  const lastPacketIndex = PADDING_FRAME_COUNT + signal[0].length / AAC_FRAME_SAMPLE_COUNT;
  const dropFilter = `noise=amount=0:drop='not(between(n,${PADDING_FRAME_COUNT},${lastPacketIndex}))'`;
  encodeFile(padded, filePath, encoding, ['-bsf:a', `${dropFilter},setts=ts=TS-${paddingSize}`]);
}

export function decodeFile(filePath: string): StereoSignal {
  const { data } = runFfmpeg(['-i', filePath, ...RAW_FORMAT, 'pipe:1']);
  const samples = new Float32Array(new Uint8Array(data).buffer);
  return mapChannels(createSignal(samples.length / CHANNEL_COUNT), (channel, channelIndex) =>
    channel.map((_, index) => samples[index * CHANNEL_COUNT + channelIndex]),
  );
}

/** Measures to EBU R 128. */
export function measureLoudness(signal: StereoSignal): Loudness {
  const { log } = runFfmpeg(
    [...RAW_INPUT, '-af', 'ebur128=peak=true', '-f', 'null', '-'],
    interleaveChannels(signal),
  );
  const summary = log.slice(log.lastIndexOf('Summary:'));
  const momentaryLufs = [...log.matchAll(/ M: *(-?[\d.]+)/g)].map((match) => Number(match[1]));
  return {
    integratedLufs: Number(/I: +(\S+) LUFS/.exec(summary)?.[1]),
    maximumMomentaryLufs: Math.max(...momentaryLufs),
    truePeakDbtp: Number(/Peak: +(\S+) dBFS/.exec(summary)?.[1]),
  };
}
