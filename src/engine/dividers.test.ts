import { RunPerDescent } from './dividers';

/** A track of one point a second, written as `s` for skiing and `L` for a lift. */
function lesson() {
  const track = { points: [], settled: 0 };
  const divider = new RunPerDescent(track, 0);
  const show = (phases, settled = 0) => {
    track.points = [...phases].map((c, t) => ({ t, phase: c === 'L' ? 'lift' : 'skiing' }));
    track.settled = settled;
    return divider.advance().map(({ startT, endT }) => [startT, endT]);
  };
  return { divider, show };
}

test('a ride recognised in hindsight closes the run where the ride began', () => {
  const { divider, show } = lesson();
  expect(show('ssssss', 2)).toEqual([]);
  expect(show('ssssLLL', 2)).toEqual([[0, 3]]);
  expect(divider.open).toBeNull();
  expect(show('ssssLLLLL', 6)).toEqual([]);
  expect(show('ssssLLLsss', 6)).toEqual([]);
  expect(divider.finish(12)).toMatchObject([{ startT: 7, endT: 12, byLift: true }]);
});

test('a batch of late fixes may hold whole rides', () => {
  const { divider, show } = lesson();
  expect(show('ssLLsssLLs')).toEqual([
    [0, 1],
    [4, 6],
  ]);
  expect(divider.open.startT).toBe(9);
});

test('a run that turns out to be part of the ride closes empty', () => {
  const { divider, show } = lesson();
  show('ssLLss');
  expect(show('ssLLLLL')).toEqual([[4, 4]]);
  expect(divider.finish(7)).toEqual([]);
});

test('a ride that is taken back loses no skiing', () => {
  const { divider, show } = lesson();
  show('sssLL');
  expect(show('sssssss')).toEqual([]);
  expect(divider.open.startT).toBe(3);
});
