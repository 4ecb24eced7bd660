interface WrittenNote {
  /** MIDI key number. */
  key: number;
  startBeat: number;
  beatCount: number;
  /** Position in its chord, from the first written pitch. */
  chordIndex: number;
  /** The note is plucked a whole tone low and bent up to its pitch. */
  isBent: boolean;
}

const SEMITONES_BY_LETTER: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const SEMITONES_BY_ACCIDENTAL: Record<string, number> = { b: -1, '': 0, '#': 1 };
const SEMITONES_PER_OCTAVE = 12;
const CONCERT_PITCH = { key: 69, frequencyHz: 440 };
const REST = '-';
const BEND_PREFIX = '^';

export function parsePitch(pitch: string): number {
  const match = /^([A-G])([b#]?)(\d)$/.exec(pitch);
  if (!match) throw new Error(`Invalid pitch "${pitch}". Expected a name such as C4 or Bb3.`);
  const [, letter, accidental, octave] = match;
  const semitones = SEMITONES_BY_LETTER[letter] + SEMITONES_BY_ACCIDENTAL[accidental];
  return (Number(octave) + 1) * SEMITONES_PER_OCTAVE + semitones;
}

export function convertKeyToHz(key: number): number {
  return CONCERT_PITCH.frequencyHz * 2 ** ((key - CONCERT_PITCH.key) / SEMITONES_PER_OCTAVE);
}

function parseBar(bar: string, firstBeat: number, beatsPerBar: number): WrittenNote[] {
  const notes: WrittenNote[] = [];
  let beat = 0;
  for (const token of bar.trim().split(/\s+/)) {
    const [chord, duration = '1'] = token.split(':');
    const beatCount = Number(duration);
    const pitches = chord === REST ? [] : chord.split('+');
    pitches.forEach((pitch, chordIndex) => {
      const key = parsePitch(pitch.replace(BEND_PREFIX, ''));
      const isBent = pitch.startsWith(BEND_PREFIX);
      notes.push({ key, startBeat: firstBeat + beat, beatCount, chordIndex, isBent });
    });
    beat += beatCount;
  }
  if (beat !== beatsPerBar) {
    throw new Error(`Bar "${bar.trim()}" has ${beat} beats. Expected ${beatsPerBar}.`);
  }
  return notes;
}

/**
 * Parses bars separated by `|`. `A4` lasts one beat and `A4:2` two; `-` is a rest, `A3+E4` a chord
 * and `^A4` a bent note.
 */
export function parseBars(text: string, beatsPerBar: number): WrittenNote[] {
  return text.split('|').flatMap((bar, index) => parseBar(bar, index * beatsPerBar, beatsPerBar));
}
