import { parseBars, parsePitch } from '@/scripts/audio/music/notation';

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

test('start beats accumulate over rests, durations and bars', () => {
  const notes = parseBars('- A4:1.5 C5:.5 | G4:3', 3);

  expect(notes.map((note) => note.startBeat)).toEqual([1, 2.5, 3]);
});

test('the notes of a chord start on the same beat', () => {
  expect(parseBars('- A3+E4', 2).map((note) => note.startBeat)).toEqual([1, 1]);
});

test('a bar with the wrong beat count is rejected', () => {
  expect(() => parseBars('A4 C5', 3)).toThrow('has 2 beats. Expected 3');
});
