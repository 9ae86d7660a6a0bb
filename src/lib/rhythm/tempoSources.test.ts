import { fixedTempo, playingTempo } from './tempoSources';

const tempoOf = (bpm, isPlaying) => playingTempo(() => bpm, isPlaying).currentTempo();

test('a fixed source gives its tempo, or nothing playing', async () => {
  expect(await fixedTempo(120).currentTempo()).toBe(120);
  expect(await fixedTempo(null).currentTempo()).toBeNull();
});

test("the skier's tempo holds only while music is known to play", async () => {
  expect(await tempoOf(96, async () => true)).toBe(96);
  expect(await tempoOf(96, async () => false)).toBeNull();
  expect(await tempoOf(96, () => Promise.reject(new Error('refused')))).toBeNull();
});

test('with the link off, the system is not asked', async () => {
  const isPlaying = jest.fn();
  expect(await tempoOf(null, isPlaying)).toBeNull();
  expect(isPlaying).not.toHaveBeenCalled();
});
