// The real adapters, recorder and archive together. Timers never fire, and fixes come late.
import { replay } from '~/lib/replay/replay';
import { SCENARIOS } from '~/sim/scenarios';
import { simulate } from '~/sim/simulate';
import { FALL, lie, lift, ski, stand } from '~test/recorderRig';
import { PLATFORMS } from './appOn';
import { START_T } from './fakePhone';
import { SLOW_RATES } from './mishaps';
import { recorderOn } from './recorderOn';

const outcome = ({ run, turns }) => ({
  sides: turns.map(turn => turn.side),
  score: run.score,
  sensorGapS: run.sensorGapS,
});

describe.each(PLATFORMS)('on a locked %s phone', os => {
  test.each(['carver', 'beginner'])('the %s gets what the replay feed gives', async name => {
    const samples = SCENARIOS[name](START_T);
    const [replayed] = await replay(samples);
    const { phone, recorder } = await recorderOn({ os });
    await phone.setLocked(true);
    await phone.play(samples);
    const [recorded] = await recorder.stop();
    expect(replayed.turns.length).toBeGreaterThan(10);
    expect(replayed.turns[0].side).toBe('left');
    expect(outcome(recorded)).toEqual(outcome(replayed));
    expect(recorded.run.distanceM / replayed.run.distanceM).toBeCloseTo(1, 1);
  });

  // A sample of thirtyHours.soak.test.ts.
  test('a locked hour with a fall in it ends whole', async () => {
    const { phone, recorder, archive, alertStages } = await recorderOn({ os });
    const lap = [ski(60, { turnS: 2.5, dropM: 300 }), stand(80), lift(360, 300), stand(10)];
    const acts = [...Array(5).fill(lap).flat(), ...FALL, lie(40), ...lap];
    await phone.setLocked(true);
    await phone.play(simulate({ startT: START_T, acts, rates: SLOW_RATES }));
    expect(alertStages).toEqual(['countdown', 'unanswered', 'recovered']);
    const [{ run }] = await recorder.stop();
    const { points, turns } = await archive.read(run.id);
    expect(run).toMatchObject({ descentCount: 6, fallCount: 1, sensorGapS: 0 });
    expect(points.filter(({ lat }) => lat !== null).length).toBeGreaterThan(3600);
    expect(turns.length / 360).toBeCloseTo(1, 1);
  });

  test('full storage silences no alert, and loses nothing once there is room', async () => {
    const { phone, outputs, recorder, display, archive, alertStages } = await recorderOn({ os });
    await phone.setLocked(true);
    phone.diskFull = true;
    await phone.play(SCENARIOS.fall(START_T));
    expect(display.state.saveFailed).toBe(true);
    expect(alertStages).toEqual(['countdown', 'unanswered']);
    expect(outputs.tones.length).toBeGreaterThan(20);
    phone.diskFull = false;
    const [{ run }] = await recorder.stop();
    expect((await archive.read(run.id)).falls).toMatchObject([{ outcome: 'noResponse' }]);
  });
});

test('an iPhone locked without location says how long it recorded nothing', async () => {
  const { phone, recorder } = await recorderOn({ os: 'ios' });
  const skiFor = seconds =>
    phone.play(simulate({ startT: phone.t, acts: [{ kind: 'ski', seconds }] }));
  phone.permission = 'denied';
  await phone.setLocked(false);
  await skiFor(30);
  await phone.setLocked(true);
  await skiFor(120);
  await phone.setLocked(false);
  await skiFor(30);
  const [{ run }] = await recorder.stop();
  expect(Math.abs(run.sensorGapS - 120)).toBeLessThan(3);
});
