import { simulate } from '~/sim/simulate';
import { HOUR_MS, SECOND_MS } from '~/util/time';
import { START_T } from './fakePhone';
import { recorderOn } from './recorderOn';

test.each(['ios', 'android'])('on %s, a locked eight-hour day with a fall ends whole', async os => {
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
    acts: [...laps(30), ...fall, ...laps(LAPS - 30)],
    // Slower than a phone's, which keeps the test quick.
    rates: { accel: 25, gyro: 12.5 },
  });

  const { phone, outputs, recorder, alerts, archive, alertStages } = await recorderOn({ os });
  await phone.setLocked(true);
  await phone.play(day);
  expect(alertStages).toEqual(['countdown', 'unanswered', 'recovered']);
  expect(new Set(outputs.tones).size).toBe(3);
  expect(outputs.vibrations).toHaveLength(outputs.tones.length);
  await phone.setLocked(false);
  alerts.answer('ok');
  await recorder.stop();

  const { runs } = await archive.newest(Infinity);
  expect(runs).toMatchObject([{ state: 'finished', fallCount: 1, sensorGapS: 0 }]);
  const { run, points, turns, falls } = await archive.read(runs[0].id);
  const lengthMs = run.endedAt - run.startedAt;
  expect(lengthMs).toBeGreaterThan(8 * HOUR_MS);
  expect(points.length / (lengthMs / SECOND_MS)).toBeCloseTo(1, 1);
  expect(points.filter(point => point.lat !== null).length / points.length).toBeGreaterThan(0.99);
  expect(turns.length / (LAPS * TURNS)).toBeCloseTo(1, 1);
  expect(falls).toMatchObject([{ outcome: 'ok', lat: expect.any(Number) }]);
  expect(phone).toMatchObject({ sensorsOn: false, serviceOn: false, locates: false });
  expect(outputs.musicDucked).toBe(false);
});
