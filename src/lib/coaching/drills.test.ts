import { FAULT_NAMES } from '~/engine/score/faults';
import { SIGN_UNITS } from '~/engine/score/signs';
import { LANGUAGES } from '~/model/settings';
import { STAGES } from '~/model/tip';
import { TECHNIQUES } from '~/sim/skiing';
import { coached } from '~test/coachRig';

import { drillFor, DRILLS } from './drills';
import { teaches } from './ladder';
import { tipsFor } from './tips';

const { snowplough, skidded, carved } = TECHNIQUES;
const plough = { ...snowplough, turnS: 4.5 };
const stem = { ...skidded, leanDeg: 16, speedMs: 5, turnS: 3 };
const without = (technique, fault) => [technique, { ...technique, faults: [fault] }];

/** For each drill, a skier who does it and one who does not. */
const SKIERS = {
  acrossTheHill: without(plough, 'unfinished'),
  steadySpeed: without(plough, 'runaway'),
  drawAC: without(plough, 'zShaped'),
  mirror: without({ ...plough, leanDeg: 13 }, 'weakLeft'),
  countToThree: [{ ...plough, turnS: 3 }, snowplough],
  noStraights: without(stem, 'traverses'),
  tapTheTail: [skidded, plough],
  metronome: without(stem, 'unevenCadence'),
  shortTurns: [{ ...skidded, turnS: 1.2 }, skidded],
  handOnKnee: [{ ...carved, leanDeg: 40 }, skidded],
  railway: [carved, skidded],
  earlyEdge: without(carved, 'lateEdging'),
  tray: without(carved, 'noisyBody'),
  longArcs: without({ ...carved, turnS: 3 }, 'unsteadyEdge'),
  dragThePole: [{ ...carved, leanDeg: 55, speedMs: 15 }, carved],
};

describe.each(DRILLS.map(drill => [drill.id, drill]))('%s', (drillId, drill) => {
  const [does, doesNot] = SKIERS[drillId];

  test('is passed by a skier who does it, with a sound for each good turn and no cue', () => {
    const { coach, ski } = coached({ learner: { drillId } });
    const { debrief, goodTurns, tips } = ski({ ...does, turns: 20 });
    expect(debrief.attempt).toMatchObject({ passed: true, good: goodTurns });
    expect(tips).toEqual([]);
    expect(coach.learner).toMatchObject({ drillId: null, passedDrills: [drillId] });
  });

  test('is failed by one who does not, and runs again', () => {
    const { coach, ski } = coached({ learner: { drillId } });
    const { attempt } = ski({ ...doesNot, turns: 20 }).debrief;
    expect(attempt.passed).toBe(false);
    expect(attempt.turns).toBeGreaterThanOrEqual(drill.turns);
    expect(coach.learner).toMatchObject({ drillId, passedDrills: [] });
  });

  test('is judged the same from a chest pocket', () => {
    const [good, bad] = [does, doesNot].map(how =>
      coached({ learner: { drillId } }).ski({ ...how, turns: 20 }, { placement: 'chest' }),
    );
    expect([good.debrief.attempt.passed, bad.debrief?.attempt.passed]).toEqual([true, false]);
  });

  test('is whole, and worded in each language', () => {
    expect(STAGES).toContain(drill.stage);
    expect(FAULT_NAMES).toEqual(expect.arrayContaining(drill.mends));
    expect(Object.keys(SIGN_UNITS)).toEqual(
      expect.arrayContaining(drill.good.map(({ sign }) => sign)),
    );
    for (const wording of [drill.name, drill.purpose, drill.how]) {
      expect(new Set(LANGUAGES.map(language => wording[language].trim())).size).toBe(4);
    }
  });
});

test('a few good turns pass no drill', () => {
  const { ski } = coached({ learner: { drillId: 'railway' } });
  expect(ski({ ...carved, turns: 5 }).debrief.attempt.passed).toBe(false);
});

test.each([true, false])('every focus suggests a drill that the skier has (Pro: %s)', pro => {
  const lacking = STAGES.flatMap(stage =>
    FAULT_NAMES.filter(
      fault =>
        teaches(stage, fault) &&
        tipsFor(fault, stage, pro).length > 0 &&
        !drillFor(fault, stage, pro),
    ),
  );
  expect(lacking).toEqual([]);
});

test('an advanced drill ends when Pro goes', () => {
  const { coach } = coached({ learner: { drillId: 'tray' }, pro: false });
  coach.followTier();
  expect(coach.learner.drillId).toBeNull();
});
