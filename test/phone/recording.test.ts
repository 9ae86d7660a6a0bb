// The real adapters, recorder and archive together. Timers never fire, and fixes come late.
import { replay } from '~/lib/replay/replay';
import { SCENARIOS } from '~/sim/scenarios';
import { simulate } from '~/sim/simulate';
import { HOUR_MS, SECOND_MS } from '~/util/time';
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
    const { phone, outputs, recorder, archive, alertStages } = await recorderOn({ os });
    await phone.setLocked(true);
    phone.diskFull = true;
    await phone.play(SCENARIOS.fall(START_T));
    expect(recorder.state.saveFailed).toBe(true);
    expect(alertStages).toEqual(['countdown', 'unanswered']);
    expect(outputs.tones.length).toBeGreaterThan(20);
    phone.diskFull = false;
    const [{ run }] = await recorder.stop();
    expect((await archive.read(run.id)).falls).toMatchObject([{ outcome: 'noResponse' }]);
  });

  test('an eight-hour day with a fall in it ends whole', async () => {
    const TURNS = 60;
    const LAPS = 47;
    const ski = { kind: 'ski', turns: TURNS, turnS: 2.5, dropM: 300 };
    const stand = seconds => ({ kind: 'stand', seconds });
    const lap = [ski, stand(80), { kind: 'lift', seconds: 360, riseM: 300 }, stand(10)];
    const fall = [
      { kind: 'straight', seconds: 3, speedMs: 3 },
      { kind: 'fall', peakG: 6 },
      { kind: 'lie', seconds: 660 },
    ];
    const laps = count => Array.from({ length: count }, () => lap).flat();
    const day = simulate({
      startT: START_T,
      segments: [...laps(30), ...fall, ...laps(LAPS - 30)],
      // Slower than a phone's, which keeps the test quick.
      rates: { accel: 25, gyro: 12.5 },
    });

    const { phone, outputs, recorder, archive, alertStages } = await recorderOn({ os });
    await phone.setLocked(true);
    await phone.play(day);
    expect(alertStages).toEqual(['countdown', 'unanswered', 'recovered']);
    expect(new Set(outputs.tones).size).toBe(3);
    expect(outputs.vibrations).toHaveLength(outputs.tones.length);
    await phone.setLocked(false);
    recorder.answerAlert('ok');
    await recorder.stop();

    const { runs } = await archive.newest(Infinity);
    expect(runs).toMatchObject([{ state: 'finished', fallCount: 1, sensorGapS: 0 }]);
    const { run, points, turns, falls } = await archive.read(runs[0].id);
    const lengthMs = run.endedAt - run.startedAt;
    expect(lengthMs).toBeGreaterThan(8 * HOUR_MS);
    expect(points.length / (lengthMs / SECOND_MS)).toBeCloseTo(1, 1);
    expect(turns.length / (LAPS * TURNS)).toBeCloseTo(1, 1);
    expect(falls).toMatchObject([{ outcome: 'ok', lat: expect.any(Number) }]);
    expect(phone).toMatchObject({ sensorsOn: false, serviceOn: false, locationOptions: null });
    expect(outputs.musicDucked).toBe(false);
  });
});

test('an iPhone locked without location says how long it recorded nothing', async () => {
  const { phone, recorder } = await recorderOn({ os: 'ios' });
  const ski = seconds =>
    phone.play(simulate({ startT: phone.t, segments: [{ kind: 'ski', seconds }] }));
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
