import * as fc from 'fast-check';

import { FAULT_NAMES } from '~/engine/score/faults';
import { LANGUAGES } from '~/model/settings';
import { STAGES } from '~/model/tip';
import { TECHNIQUES } from '~/sim/skiing';
import { coached } from '~test/coachRig';

import bundled from '../../../assets/tips.json';
import { progressOf } from './focus';
import { LADDER, teaches, usualStage } from './ladder';
import { stageOf } from './learner';
import { PRAISE, tipsFor } from './tips';

const { snowplough, skidded, carved } = TECHNIQUES;
const times = (count, act) => Array.from({ length: count }, act);
const triggersOf = tips => [...new Set(tips.map(tip => tip.trigger))];

describe('the focus', () => {
  test.each([
    ['weakLeft', skidded],
    ['weakRight', carved],
    ['lateEdging', carved],
    ['unsteadyEdge', carved],
    ['zShaped', skidded],
    ['unfinished', skidded],
    ['traverses', skidded],
    ['unevenCadence', carved],
    ['runaway', carved],
    ['noisyBody', carved],
  ])('of a skier with %s is that, and nothing else is spoken of', (fault, technique) => {
    const { focus, cues, debrief } = coached().ski({ ...technique, faults: [fault] });
    expect(focus).toBe(fault);
    expect(triggersOf(cues)).toEqual([fault]);
    expect(debrief.next.tip.trigger).toBe(fault);
  });

  test.each([
    ['behindBeat', 2.5],
    ['aheadOfBeat', 1.65],
  ])('with music can be %s', (fault, turnS) => {
    expect(coached().ski({ turnS }, {}, 120).focus).toBe(fault);
  });

  test.each([
    [snowplough, 'snowplough', 'slowTurns'],
    [skidded, 'parallel', 'skidding'],
    [carved, 'carving', 'lowEdge'],
  ])(
    'of a clean skier is the next step of their stage, and the slope is silent (%#)',
    (technique, stage, step) => {
      const { coach, ski } = coached();
      expect(ski(technique)).toMatchObject({ tips: [], focus: step });
      expect(stageOf(coach.learner)).toBe(stage);
    },
  );

  test('holds for three descents against a worse fault, and then a step up gives way to it', () => {
    const { ski } = coached();
    ski(carved);
    const focuses = times(
      3,
      () => ski({ ...carved, leanDeg: 33, faults: ['unevenCadence'] }).focus,
    );
    expect(focuses).toEqual(['lowEdge', 'lowEdge', 'unevenCadence']);
  });

  test('ends when it is met, with the figures, and does not come straight back', () => {
    const { ski } = coached();
    const weak = { ...skidded, faults: ['weakLeft'] };
    ski(weak);
    const { debrief, focus } = ski(skidded);
    expect(debrief.reviewed).toMatchObject({ fault: 'weakLeft', progress: 'met', target: 3 });
    expect(debrief.newFocus.fault).toBe(focus);
    expect(times(3, () => ski(weak).focus)).not.toContain('weakLeft');
  });

  test('is met within the noise only when that happens twice running', () => {
    const showing = value => ({ value, error: 0.03, sides: null });
    const after = value => ({ fault: 'skidding', target: 0.46, showing: showing(value) });
    expect(progressOf(after(0.44), showing(0.47))).toBe('same');
    expect(progressOf(after(0.47), showing(0.47))).toBe('met');
    expect(progressOf(after(0.47), showing(0.45))).toBe('same');
  });

  test('of a skier who is outgrowing their stage is what the latest descent shows', () => {
    const { coach, ski } = coached();
    times(3, () => ski(snowplough));
    coach.skipFocus();
    expect(ski(skidded).focus).toBe('skidding');
    expect(stageOf(coach.learner)).toBe('snowplough');
  });

  test('can be skipped for the next fault, which a later descent does not undo', () => {
    const { coach, ski } = coached();
    const faulty = { ...skidded, faults: ['weakLeft', 'unevenCadence'] };
    const first = ski(faulty).focus;
    coach.skipFocus();
    const second = coach.learner.focus.fault;
    expect([first, second].sort()).toEqual(['unevenCadence', 'weakLeft']);
    expect(times(4, () => ski(faulty).focus)).toEqual(Array(4).fill(second));
  });

  test('is advanced only with Pro, and is given up when Pro goes', () => {
    const late = { ...carved, faults: ['lateEdging'] };
    expect(coached({ pro: false }).ski(late).focus).not.toBe('lateEdging');
    const { coach, options, ski } = coached();
    ski(late);
    options.pro = false;
    coach.followTier();
    expect(coach.learner.focus.fault).not.toBe('lateEdging');
  });

  test('is not a side that is weak no longer', () => {
    const { ski } = coached();
    ski({ ...skidded, faults: ['weakLeft'] });
    const { cues } = ski({ ...skidded, faults: ['weakRight'] });
    expect(triggersOf(cues)).not.toContain('weakLeft');
  });
});

describe('the ladder', () => {
  test('a snowplougher hears of speed, shape and sides, and never of edges or lean', () => {
    const faults = fc.subarray([
      'weakLeft',
      'lateEdging',
      'unsteadyEdge',
      'zShaped',
      'unevenCadence',
      'noisyBody',
    ]);
    fc.assert(
      fc.property(faults, fc.constantFrom(null, ...STAGES), (chosen, chosenStage) => {
        const { ski } = coached({ learner: { chosenStage } });
        const cues = times(2, () => ski({ ...snowplough, turns: 14, faults: chosen }).cues).flat();
        expect(cues.filter(({ text }) => /edge|lean|pole|carve/i.test(text.en))).toEqual([]);
      }),
      { numRuns: 12 },
    );
  });

  test('one easy descent moves nobody down, and gets no carving cue', () => {
    const { coach, ski } = coached();
    times(2, () => ski(carved));
    expect(ski(snowplough)).toMatchObject({ cues: [], focus: 'lowEdge' });
    expect(stageOf(coach.learner)).toBe('carving');
  });

  test('a new focus waits for a descent on which it can be told', () => {
    const { ski } = coached();
    times(2, () => ski({ ...skidded, faults: ['weakLeft'] }));
    expect(ski(snowplough)).toMatchObject({ cues: [], focus: undefined });
    expect(ski(skidded).debrief.newFocus.fault).toBe('skidding');
  });

  test('a skier who has moved up is told so, once', () => {
    const { ski } = coached();
    ski(skidded);
    expect(times(3, () => ski(carved).debrief.promoted)).toEqual([null, 'carving', null]);
  });

  test('a stage that the skier sets overrules the descents, and brings its own focus', () => {
    const { coach, ski } = coached();
    ski(carved);
    coach.chooseStage('parallel');
    ski(carved);
    expect(stageOf(coach.learner)).toBe('parallel');
    coach.chooseStage(null);
    expect(stageOf(coach.learner)).toBe('carving');
  });

  test('the usual stage is always one between those shown', () => {
    const stage = fc.constantFrom(...STAGES);
    fc.assert(
      fc.property(
        fc.array(stage, { minLength: 1, maxLength: 5 }),
        fc.option(stage),
        (shown, standing) => {
          const rungs = shown.map(one => STAGES.indexOf(one));
          const rung = STAGES.indexOf(usualStage(shown, standing));
          return rung >= Math.min(...rungs) && rung <= Math.max(...rungs);
        },
      ),
    );
  });
});

describe('on the slope', () => {
  const faulty = { ...skidded, turns: 120, faults: ['zShaped'] };

  test('a push-off is no runaway', () => {
    const { focus } = coached().ski({ ...carved, turns: 5, faults: ['runaway'] });
    expect(focus).not.toBe('runaway');
  });

  test('verbosity sets how often, unheeded cues thin out, and none comes twice running', () => {
    const [off, key, detailed] = ['off', 'key', 'detailed'].map(
      verbosity => coached({ verbosity }).ski(faulty).tips,
    );
    expect(off).toEqual([]);
    expect(key.length).toBeGreaterThan(0);
    expect(detailed.length).toBeGreaterThan(key.length);
    expect(detailed.length).toBeLessThan(6);
    expect(detailed.filter((tip, i) => tip === detailed[i - 1])).toEqual([]);
  });

  test('praise follows when the fault goes', () => {
    const { coach, ski } = coached();
    const tips = [];
    const [bad, good] = [{ faults: ['traverses'] }, {}].map(
      how => coached().ski({ ...skidded, ...how }).turns,
    );
    ski({ ...skidded, faults: ['traverses'] });
    coach.on('tip', tip => tips.push(tip.trigger));
    let t = 1e13;
    for (const turn of [...bad.slice(0, 10), ...good]) {
      coach.hear({ ...turn, startT: t, endT: (t += turn.endT - turn.startT) });
    }
    expect(tips).toEqual(['traverses', 'betterFlow']);
  });

  test('twenty laps with one fault bring no sentence twice running, and a drill', () => {
    const { ski } = coached({ verbosity: 'key' });
    const laps = times(20, () => ski({ ...skidded, turns: 12, faults: ['zShaped'] }));
    const said = laps
      .flatMap(({ tips, debrief: { next } }) => [...tips, next.tip ?? next.drill])
      .map(({ id }) => id);
    expect(said.filter((id, i) => id === said[i - 1])).toEqual([]);
    expect(new Set(said).size).toBeGreaterThanOrEqual(6);
    expect(said).toContain('drawAC');
  });
});

test('a score is compared only with one that was made in the same way', () => {
  const { coach, ski } = coached();
  const [first, second] = [ski(skidded), ski(carved)].map(({ debrief }) => debrief);
  expect([first.change, second.change]).toEqual([null, second.score - first.score]);
  expect(ski(carved, { rates: { fix: 0 } }).debrief.change).toBeNull();
  const { lastScore } = coach.learner;
  coach.learner = {
    ...coach.learner,
    lastScore: { ...lastScore, basis: lastScore.basis.replace(/^\d+/, '0') },
  };
  expect(ski(carved, { rates: { fix: 0 } }).debrief.change).toBeNull();
});

test('every fault of every stage has cues and praise, short and worded in each language', () => {
  for (const stage of STAGES) {
    const faults = FAULT_NAMES.filter(fault => teaches(stage, fault));
    expect(faults.filter(fault => tipsFor(fault, stage, true).length < 2)).toEqual([]);
    expect(faults.filter(fault => tipsFor(PRAISE[fault], stage, true).length === 0)).toEqual([]);
    expect(tipsFor(LADDER[stage].next.fault, stage, false)).not.toEqual([]);
  }
  expect(new Set(bundled.map(tip => tip.id)).size).toBe(bundled.length);
  for (const { trigger, text } of bundled) {
    expect([...FAULT_NAMES, ...Object.values(PRAISE)]).toContain(trigger);
    expect(new Set(LANGUAGES.map(language => text[language])).size).toBe(4);
    for (const language of LANGUAGES) expect(text[language].length).toBeLessThan(100);
  }
});
