import { parseBars, parsePitch } from '@/scripts/audio/music/notation';

function parseStartBeats(text: string, beatsPerBar: number): number[] {
  return parseBars(text, beatsPerBar).map((note) => note.startBeat);
}

test.each([
  ['C4', 60],
  ['Bb3', 58],
  ['F#5', 78],
])('pitch %s is MIDI key %i', (pitch, expectedKey) => {
  expect(parsePitch(pitch)).toBe(expectedKey);
});

test('an invalid pitch is rejected', () => {
  expect(() => parsePitch('H4')).toThrow('Invalid pitch "H4"');
});

test('a rest delays the next note', () => {
  expect(parseStartBeats('- A4', 2)).toEqual([1]);
});

test('a note starts when the previous one ends', () => {
  expect(parseStartBeats('A4:1.5 C5:.5', 2)).toEqual([0, 1.5]);
});

test('start beats count from the first bar', () => {
  expect(parseStartBeats('A4:3 | G4:3', 3)).toEqual([0, 3]);
});

test('the notes of a chord start on the same beat', () => {
  expect(parseStartBeats('- A3+E4', 2)).toEqual([1, 1]);
});

test('a bar with the wrong beat count is rejected', () => {
  expect(() => parseBars('A4 C5', 3)).toThrow('has 2 beats. Expected 3');
});
