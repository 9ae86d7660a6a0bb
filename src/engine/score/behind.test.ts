import { mean } from 'd3-array';

import { turnsOf } from '~test/skiedTurns';
import { behind, BEHIND } from './behind';

const meanOf = (turns, subscore, id) => mean(turns, BEHIND[subscore].find(m => m.id === id).of);
const clean = turnsOf({ turnS: 2 }, {}, 120);

test.each([
  ['unsteadyEdge', 'edgeControl', 'waver', 0.15],
  ['lateEdging', 'edgeControl', 'carve', -0.15],
  ['lateEdging', 'turnQuality', 'change', 0.5],
  ['traverses', 'turnQuality', 'straight', 0.2],
  ['zShaped', 'turnQuality', 'pivot', 0.2],
  ['unevenCadence', 'rhythm', 'offBeat', 0.1],
  ['noisyBody', 'balance', 'jolt', 0.08],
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

test('each side has its own mean, and a side without turns has none', () => {
  const turns = turnsOf({ leanDeg: 40, faults: ['weakLeft'] });
  const [edge] = behind('balance', turns);
  expect(edge.right - edge.left).toBeGreaterThan(10);
  const rights = turns.filter(({ side }) => side === 'right');
  expect(behind('balance', rights)[0]).toMatchObject({ left: null, right: edge.right });
});
