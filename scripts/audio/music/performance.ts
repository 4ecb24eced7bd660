import { parseBars } from './notation';
import type { Random } from '../dsp/random';
import { drawNormal } from '../dsp/random';
import { LOOP_SECONDS, TWO_PI } from '../dsp/signal';

/** Phrases of equal length that together fill one loop. */
export interface Score<PartName extends string> {
  beatsPerBar: number;
  barsPerPhrase: number;
  phrases: readonly (Record<PartName, string> & { velocityOffset: number })[];
}

export interface PlayingStyle {
  /** MIDI velocity at the ends of a phrase. */
  velocity: number;
  /** Delay between the successive notes of a chord. */
  rollSeconds: number;
  /** Holds each note to the end of its bar, as with a sustain pedal. */
  isPedaled: boolean;
}

export interface PerformedNote {
  key: number;
  velocity: number;
  startSeconds: number;
  durationSeconds: number;
  isBent: boolean;
}

/** Fraction by which the beat lengthens at the ends of a phrase and shortens in its middle. */
const RUBATO_DEPTH = 0.09;
const TIMING_DEVIATION_SECONDS = 0.016;
const VELOCITY = { phraseArch: 6, deviation: 2, offbeat: -4 };

/** Converts one part of `score` to timed notes, with rubato and dynamics shaped by phrase. */
export function performPart<PartName extends string>(
  random: Random,
  score: Score<PartName>,
  partName: PartName,
  style: PlayingStyle,
): PerformedNote[] {
  const { beatsPerBar, barsPerPhrase, phrases } = score;
  const beatsPerPhrase = beatsPerBar * barsPerPhrase;
  return phrases.flatMap((phrase, phraseIndex) => {
    const getSeconds = (beat: number): number => {
      const progress = beat / beatsPerPhrase;
      const rubato = (RUBATO_DEPTH * Math.sin(TWO_PI * progress)) / TWO_PI;
      return ((phraseIndex + progress + rubato) * LOOP_SECONDS) / phrases.length;
    };
    return parseBars(phrase[partName], beatsPerBar).map((note) => {
      const barEndBeat = (Math.floor(note.startBeat / beatsPerBar) + 1) * beatsPerBar;
      const endBeat = style.isPedaled ? barEndBeat : note.startBeat + note.beatCount;
      const startSeconds =
        getSeconds(note.startBeat) +
        note.chordIndex * style.rollSeconds +
        drawNormal(random, TIMING_DEVIATION_SECONDS);
      const velocity =
        style.velocity +
        phrase.velocityOffset +
        VELOCITY.phraseArch * Math.sin((Math.PI * note.startBeat) / beatsPerPhrase) +
        (Number.isInteger(note.startBeat) ? 0 : VELOCITY.offbeat) +
        drawNormal(random, VELOCITY.deviation);
      return {
        key: note.key,
        velocity: Math.round(velocity),
        startSeconds,
        durationSeconds: getSeconds(endBeat) - startSeconds,
        isBent: note.isBent,
      };
    });
  });
}
