import { FallAlert } from './fallAlert';

const T0 = Date.UTC(2027, 0, 9, 10, 0, 0, 250);
const FALL = { runId: 'run', id: 'fall' };
const HERE = { t: T0 - 2000, lat: 47.2, lon: 11.4, altM: 2100, accuracyM: 6 };

// As on a locked Android phone, no timer ever fires.
beforeAll(() => jest.useFakeTimers());
afterEach(() => expect(jest.getTimerCount()).toBe(0));

function rig(nowS = 0) {
  const r = { nowS, held: false, pulses: [], buzzes: [], states: [] };
  const now = () => T0 + Math.round(r.nowS * 1000);
  const hold = held => () => {
    expect(r.held).toBe(!held);
    r.held = held;
  };
  const alert = new FallAlert({
    alarm: {
      begin: hold(true),
      end: hold(false),
      pulse(urgency) {
        expect(r.held).toBe(true);
        r.pulses.push({ s: r.nowS, urgency });
      },
    },
    onChange: state => r.states.push(state),
    onPulse: (fromT, toT) => r.buzzes.push([fromT - T0, toT - T0]),
  });
  return Object.assign(r, {
    alert,
    now,
    raise(fall = FALL, position = HERE) {
      alert.raise({ now: now(), position, facilityId: null, fall });
      return r;
    },
    until(s, stepS = 0.5) {
      while (r.nowS < s) {
        r.nowS += stepS;
        alert.tick(now(), null);
      }
      return r;
    },
    /** One turn of 2 s for each letter, `L` or `R`. */
    ski(sides, pauseS = 0) {
      for (const letter of sides) {
        const startT = r.until(r.nowS + pauseS).now();
        const side = letter === 'L' ? 'left' : 'right';
        alert.turn({ side, startT, endT: r.until(r.nowS + 2).now() });
      }
      return r;
    },
    pulsesFrom: s => r.pulses.map(pulse => pulse.s).filter(at => at >= s),
  });
}

describe('the countdown', () => {
  test('sounds at once, and grows quicker and more urgent', () => {
    const { pulses } = rig().raise().until(29.5);
    const at = urgency => pulses.filter(pulse => pulse.urgency === urgency).map(pulse => pulse.s);
    expect(at(0)).toEqual([0, 2.5, 5, 7.5]);
    expect(at(1)).toEqual([10, 12, 14, 16, 18]);
    expect(at(2)).toEqual([20, 21, 22, 23, 24, 25, 26, 27, 28, 29]);
  });

  test('lasts 30 s, and reports each second once', () => {
    const r = rig().raise().until(29.75, 0.25);
    expect(r.states.map(state => state.now - T0)).toEqual([...Array(30).keys()].map(s => s * 1000));
    expect(r.alert.state.stage).toBe('countdown');
    expect(r.until(30, 0.25).alert.state).toMatchObject({ stage: 'unanswered', position: HERE });
  });

  test('is a deadline: one late tick ends it, without a burst of missed pulses', () => {
    const r = rig().raise().until(45, 45);
    expect(r.alert.state.stage).toBe('unanswered');
    expect(r.pulsesFrom(0)).toEqual([0, 45]);
  });

  test('ignores a clock that is broken or runs backward', () => {
    const r = rig().raise().until(31);
    const before = [r.alert.state, r.pulses.length];
    for (const now of [NaN, Infinity, T0]) r.alert.tick(now, null);
    expect([r.alert.state, r.pulses.length]).toEqual(before);
  });

  test('tells when the phone vibrates', () => {
    expect(rig().raise().until(3).buzzes).toEqual([
      [0, 1000],
      [2500, 3500],
    ]);
  });

  test('takes a position that comes late, and keeps it', () => {
    const r = rig().raise(FALL, null);
    r.alert.tick(T0 + 100, HERE);
    expect(r.until(40).alert.state.position).toBe(HERE);
  });
});

describe('with no answer', () => {
  test('the Alpine distress signal goes on for hours', () => {
    const r = rig().raise().until(7300, 1);
    expect(r.pulsesFrom(30).slice(0, 8)).toEqual([30, 40, 50, 60, 70, 80, 150, 160]);
    expect(r.pulsesFrom(7200)).toEqual([7230, 7240, 7250, 7260, 7270, 7280]);
  });

  test.each([5, 40])('four linked turns from %d s on silence it, and the alert stays', s => {
    const r = rig().raise().until(s).ski('LRL');
    expect(r.held).toBe(true);
    const { nowS } = r.ski('R');
    expect(r.until(300).pulsesFrom(nowS + 0.1)).toEqual([]);
    expect([r.held, r.alert.state.stage, r.alert.state.fall]).toEqual([false, 'recovered', FALL]);
  });

  test.each([
    ['turns to one side', r => r.ski('LLLLLL')],
    ['turns far apart', r => r.ski('LRLRLR', 4)],
    ['a fast slide', r => r.alert.tick(r.now(), { ...HERE, t: r.now(), lat: 47.3 })],
  ])('it is not silenced by %s', (_, act) => {
    const r = rig().raise().until(40);
    act(r);
    expect([r.held, r.alert.state.stage]).toEqual([true, 'unanswered']);
  });

  test('it is not silenced by turns from before the alert that are reported late', () => {
    const r = rig().raise();
    ['left', 'right', 'left', 'right'].forEach((side, i) => {
      r.alert.turn({ side, startT: T0 - 9000 + 2000 * i, endT: T0 - 7000 + 2000 * i });
    });
    expect(r.held).toBe(true);
  });
});

describe.each([5, 100])('an answer after %d s', s => {
  test('of "I\'m OK" ends everything', () => {
    const r = rig().raise().until(s);
    r.alert.dismiss();
    expect([r.held, r.states.at(-1), r.until(400).pulsesFrom(s + 0.1)]).toEqual([false, null, []]);
  });

  test('of "Call" ends the sound and keeps the position', () => {
    const r = rig().raise().until(s);
    r.alert.call();
    expect(r.ski('LRLR').until(400).alert.state).toMatchObject({ stage: 'called', position: HERE });
    expect([r.held, r.pulsesFrom(s + 0.1)]).toEqual([false, []]);
  });
});

describe('another fall', () => {
  const NEXT = { runId: 'run', id: 'next' };

  test('during the countdown does not put off the distress signal', () => {
    const r = rig().raise().until(20).raise(NEXT, null).until(30);
    expect(r.alert.state).toMatchObject({ stage: 'unanswered', fall: NEXT, position: HERE });
  });

  test('forgets the turns before it', () => {
    expect(rig().raise().ski('LRL').raise(NEXT).ski('R').held).toBe(true);
  });

  test.each([
    ['with no answer', r => r.raise().until(100)],
    ['after skiing on', r => r.raise().ski('LRLR').until(100)],
    ['after a call', r => (r.raise().alert.call(), r.until(100))],
    ['during a test', r => r.until(90).raise(null).until(100)],
  ])('%s starts a whole countdown', (_, before) => {
    const r = before(rig()).raise(NEXT);
    expect(r.alert.state).toMatchObject({ stage: 'countdown', raisedAt: r.now(), fall: NEXT });
    expect(r.pulses.at(-1)).toEqual({ s: 100, urgency: 0 });
  });
});

test('a test runs like the real thing, and never displaces it', () => {
  expect(rig().raise(null).until(200).pulses).toEqual(rig().raise().until(200).pulses);
  expect(rig().raise().until(40).raise(null).alert.state.fall).toBe(FALL);
});

describe('after a kill', () => {
  function relaunched(before, atS) {
    const r = rig(atS);
    r.alert.resume(JSON.parse(JSON.stringify(before.alert.state)), r.now());
    return r;
  }

  test('the countdown keeps its deadline', () => {
    const r = relaunched(rig().raise().until(5), 21);
    expect(r.alert.state).toMatchObject({ stage: 'countdown', now: T0 + 21000, position: HERE });
    expect(r.until(30).alert.state.stage).toBe('unanswered');
  });

  test.each([5, 40])('%d s into it, the signal is back at once, also in its pause', killedS => {
    const r = relaunched(rig().raise().until(killedS), 100).until(115);
    expect([r.alert.state.stage, r.pulsesFrom(0)]).toEqual(['unanswered', [100, 110]]);
  });

  test('a clock that was set back does not lengthen the countdown', () => {
    const r = relaunched(rig().raise().until(20), -3600).until(-3590);
    expect(r.alert.state.stage).toBe('unanswered');
  });

  test('an alert that had gone quiet comes back quiet', () => {
    const r = relaunched(rig().raise().ski('LRLR'), 100).until(300);
    expect([r.alert.state.stage, r.held, r.pulses]).toEqual(['recovered', false, []]);
  });
});
