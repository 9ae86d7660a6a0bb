// The real adapters, recorder and archive together. Timers never fire, and fixes come late.
import { replay } from '~/lib/replay/replay';
import { SCENARIOS } from '~/sim/scenarios';
import { simulate } from '~/sim/simulate';
import { START_T } from './fakePhone';
import { recorderOn } from './recorderOn';

const PLATFORMS = ['ios', 'android'];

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
  const ski = seconds =>
    phone.play(simulate({ startT: phone.t, acts: [{ kind: 'ski', seconds }] }));
  phone.permission = 'denied';
  await phone.setLocked(false);
  await ski(30);
  await phone.setLocked(true);
  await ski(120);
  await phone.setLocked(false);
  await ski(30);
  const [{ run }] = await recorder.stop();
  expect(Math.abs(run.sensorGapS - 120)).toBeLessThan(3);
});
