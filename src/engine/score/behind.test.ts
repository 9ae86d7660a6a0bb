import { mean } from 'd3-array';

import { turnsOf } from '~test/skiedTurns';
import { BEHIND } from './behind';

const meanOf = (turns, subscore, id) => mean(turns, BEHIND[subscore].find(m => m.id === id).of);
const clean = turnsOf({ turnS: 2 }, {}, 120);

test.each([
  ['unsteadyEdge', 'edgeControl', 'waver', 15],
  ['lateEdging', 'edgeControl', 'carve', -15],
  ['lateEdging', 'turnQuality', 'change', 0.5],
  ['traverses', 'turnQuality', 'straight', 20],
  ['zShaped', 'turnQuality', 'pivot', 20],
  ['unevenCadence', 'rhythm', 'offBeat', 10],
  ['noisyBody', 'balance', 'jolt', 8],
  ['runaway', 'speedControl', 'gain', 0.25],
  ['unfinished', 'speedControl', 'arc', -25],
])('%s shows behind %s as %s', (fault, subscore, id, change) => {
  const faulty = turnsOf({ turnS: 2, faults: [fault] }, {}, 120);
  const difference = meanOf(faulty, subscore, id) - meanOf(clean, subscore, id);
  expect(difference / change).toBeGreaterThan(1);
});

test('what needs music or location is unknown without them, and nothing else is', () => {
  const turn = turnsOf({}, { rates: { fix: 0 } })[5];
  const unknown = Object.values(BEHIND)
    .flat()
    .filter(({ of }) => of(turn) === null);
  expect(unknown.map(({ id }) => id)).toEqual(['beats', 'offBeat', 'gain']);
});
