import { SCENARIOS } from '~/sim/scenarios';
import { TECHNIQUES } from '~/sim/skiing';
import { freezeTimers, LESSON, lift, OUTDOOR, recording, ski, stand, T0 } from '~test/recorderRig';

freezeTimers();

const PLACEMENTS = ['calf', 'thigh', 'hip', 'chest'];
const SEA_LEVEL = { lat: 51.2, lon: 6.6, altM: 50 };
const hall = (dropM, sessionId = null) => ({
  facility: { code: `HALL${dropM}`, name: null, dropM, country: null },
  sessionId,
});
/** A lesson's plan and script, by what the phone can sense. */
const PHONES = {
  'GPS and a barometer': [LESSON, {}],
  'a barometer alone': [LESSON, { rates: { fix: 0 } }],
  'GPS alone': [LESSON, { rates: { baro: 0 } }],
  neither: [LESSON, { rates: { fix: 0, baro: 0 } }],
  'a hall': [hall(80, LESSON.sessionId), { origin: SEA_LEVEL }],
};
const BY_BAROMETER = ['GPS and a barometer', 'a barometer alone', 'a hall'];

const plough = (turns, more) =>
  ski(turns, { ...TECHNIQUES.snowplough, speedMs: 2.5, turnS: 4, ...more });
const tow = (seconds, riseM, speedMs) => lift(seconds, riseM, { speedMs, seated: false });
const rounds = (count, down, up, waitS) =>
  Array.from({ length: count }, () => [up, stand(waitS), down, stand(waitS)])
    .flat()
    .slice(1);
const secondsOf = run => (run.endedAt - run.startedAt) / 1000;

async function skied(plan, play) {
  const r = await recording(plan, { pro: true });
  await play(r);
  const live = r.state;
  await r.recorder.stop();
  return { live, runs: (await r.stored()).map(({ run }) => run) };
}

/** Once with the phone in each place, and a seed for each. */
async function everywhere(plan, acts, script, check) {
  for (const [seed, placement] of PLACEMENTS.entries()) {
    check(await skied(plan, r => r.act(acts, { ...script, seed, placement })));
  }
}

describe('four descents of a nursery slope are four runs', () => {
  const sizes = [
    ['12 m high', plough(8, { dropM: 12 }), tow(80, 12, 0.8), Object.keys(PHONES)],
    ['4 m high', plough(4, { dropM: 4 }), tow(40, 4, 0.7), [...BY_BAROMETER, 'GPS alone']],
    ['of 22 s', plough(5, { dropM: 6, turnS: 3 }), tow(22, 6, 1.2), BY_BAROMETER],
    ['12 m long', plough(3, { dropM: 2, speedMs: 1.7, turnS: 3 }), tow(22, 2, 0.66), BY_BAROMETER],
  ];
  const cases = sizes.flatMap(([size, down, up, phones]) =>
    phones.map(phone => [size, phone, down, up]),
  );

  test.each(cases)('with a carpet %s, and %s', async (_, phone, down, up) => {
    const [plan, script] = PHONES[phone];
    // Turning round onto the carpet and off it may pass for a turn.
    const spare = phone === 'neither' ? 2 : 1;
    await everywhere(plan, rounds(4, down, up, 10), script, ({ runs }) => {
      expect(runs.map(run => run.state)).toEqual(Array(4).fill('finished'));
      for (const { turnCount } of runs) {
        expect(turnCount).toBeGreaterThanOrEqual(down.turns);
        expect(turnCount).toBeLessThanOrEqual(down.turns + spare);
      }
    });
  });

  test('in the simulator’s lesson, each better than the first', async () => {
    const { runs } = await skied(LESSON, r => r.play(SCENARIOS.nurseryLesson(T0 + 1)));
    expect(runs).toMatchObject(Array(4).fill({ countsTowardLimit: true, turnCount: 8 }));
    for (const { score } of runs.slice(1)) expect(score).toBeGreaterThan(runs[0].score);
  });
});

describe('a descent of under 20 s', () => {
  const SHORT = [stand(2), plough(3, { dropM: 5 }), stand(6)];

  test('counts when the carpet confirms it', async () => {
    const { runs } = await skied(LESSON, r => r.act([...SHORT, tow(45, 5, 0.7)]));
    expect(runs).toMatchObject([{ state: 'finished', countsTowardLimit: true, turnCount: 3 }]);
    expect(runs[0].endedAt - T0).toBeLessThan(20_000);
  });

  test('does not when Stop follows it', async () => {
    expect((await skied(LESSON, r => r.act(SHORT))).runs).toEqual([]);
  });
});

test('a lesson’s glide to the lift uses no free run', async () => {
  const glide = { kind: 'straight', seconds: 30, speedMs: 4, slopeDeg: 4 };
  const { runs } = await skied(LESSON, r => r.act([stand(3), glide, stand(8), lift(60, 60)]));
  expect(runs).toMatchObject([{ state: 'finished', score: null, countsTowardLimit: false }]);
});

test('a few steps back up do not part a long descent', async () => {
  const acts = [stand(3), ski(14), stand(8), tow(22, 2, 0.66), stand(8), ski(14), stand(5)];
  const { runs } = await skied(OUTDOOR, r => r.act(acts));
  expect(runs).toMatchObject([{ descentCount: 1 }]);
});

describe.each([
  [10, 3, 8],
  [6, 4, 6],
  [6, 6.5, 5],
])('eight turns at 9 km/h, leaning %i° for %d s on %i°', (leanDeg, turnS, slopeDeg) => {
  test.each([...BY_BAROMETER, 'GPS alone'])('are eight with %s', async phone => {
    const [plan, script] = PHONES[phone];
    const acts = [stand(8), plough(8, { leanDeg, turnS, slopeDeg }), stand(8)];
    await everywhere(plan, acts, script, ({ runs }) => {
      expect(runs).toMatchObject([{ turnCount: 8, score: expect.any(Number) }]);
    });
  });
});

describe('a hall’s laps', () => {
  test.each([
    [15, 21, 5],
    [15, 40, 30],
    [30, 45, 8],
    [80, 110, 15],
  ])(
    'of %i m, a %i s lift and waits of %i s, have their turns, time and drop',
    async (dropM, liftS, waitS) => {
      const down = ski(10, { ...TECHNIQUES.skidded, dropM });
      // Stop is pressed as soon as the skier stands.
      const acts = [...rounds(3, down, tow(liftS, dropM, 2), waitS).slice(0, -1), stand(3)];
      await everywhere(hall(dropM), acts, { origin: SEA_LEVEL }, ({ live, runs }) => {
        expect(runs).toMatchObject(Array(3).fill({ state: 'finished', turnCount: 10 }));
        expect(live.totals.turnCount).toBeLessThanOrEqual(30);
        for (const run of runs) {
          expect(Math.abs(run.verticalM - dropM)).toBeLessThanOrEqual(1);
          // Ten turns take 23 s, coming to a halt over two more, and the pressure is a second late.
          expect(Math.abs(secondsOf(run) - 26)).toBeLessThanOrEqual(3);
        }
      });
    },
  );

  test('in the simulator’s visit are 20, beside the lower slope with its score', async () => {
    const { live, runs } = await skied(hall(30), r => r.play(SCENARIOS.hallVisit(T0 + 1)));
    expect(live).toMatchObject({ runCount: 20, totals: { turnCount: 206 } });
    expect(runs.filter(run => run.countsTowardLimit)).toMatchObject(
      Array(20).fill({ turnCount: 10, verticalM: 30 }),
    );
    expect(runs.filter(run => !run.countsTowardLimit)).toMatchObject([
      { state: 'discarded', turnCount: 6, verticalM: 7, score: expect.any(Number) },
    ]);
    expect(runs.at(-1).score).toBeGreaterThan(runs[0].score + 10);
  });
});
