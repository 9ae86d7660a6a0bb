// The coach's figures and debriefs in words, alike for the voice and for every screen.
import type { TFunction } from 'i18next';

import { FAULTS, leadOver } from '~/engine/score/faults';
import { SIGN_UNITS, type Unit } from '~/engine/score/signs';
import type { Debrief } from '~/lib/coaching/debrief';
import { type Attempt, type Bound, type Drill, PASS_SHARE } from '~/lib/coaching/drills';
import { isTouched } from '~/lib/coaching/focus';
import type { Focus } from '~/lib/coaching/learner';
import type { Language } from '~/model/settings';
import type { Format } from './format';

/** Two descents of one skier on one day usually differ by more than this. */
const SCORE_NOISE = 5;
/** An acceleration is told as the speed that it adds in this long. */
const GAIN_S = 10;

const capital = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function createCoachText(t: TFunction, format: Format, language: Language) {
  function amount(value: number, unit: Unit): string {
    if (unit === 'mps2') return format.speed(value * GAIN_S);
    const figure =
      unit === 'share' ? format.number(100 * value) : format.number(value, unit === 'deg' ? 0 : 1);
    return unit === 'beats' ? figure : t(`coach.unit.${unit}`, { value: figure });
  }

  function bound({ sign, min, max }: Bound): string {
    const [low, high] = [min, max].map(
      value => value !== undefined && amount(value, SIGN_UNITS[sign]),
    );
    if (low && high) return t('coach.between', { min: low, max: high });
    return t(low ? 'coach.atLeast' : 'coach.atMost', { value: low || high });
  }

  function figure({ fault, showing: { value, sides } }: Focus): string {
    const { sign } = FAULTS[fault];
    if (!sides) return t(`coach.sign.${sign}`, { value: amount(value, SIGN_UNITS[sign]) });
    return t('coach.sides', { left: amount(sides.left, 'deg'), right: amount(sides.right, 'deg') });
  }

  function aim(focus: Focus): string {
    const { fault, target, showing } = focus;
    if (isTouched(focus)) return t('coach.onceMore');
    if (showing.sides) return t('coach.within', { target: amount(target, 'deg') });
    const side = leadOver(fault, target + 1, target) > 0 ? 'min' : 'max';
    return t('coach.aim', { bound: bound({ sign: FAULTS[fault].sign, [side]: target }) });
  }

  function scoreLine({ score, change }: Debrief): string {
    if (change === null) return t('debrief.score', { score });
    const way = Math.abs(change) < SCORE_NOISE ? 'level' : change > 0 ? 'up' : 'down';
    return t(`debrief.${way}`, { score, change: Math.abs(change) });
  }

  const name = ({ fault }: Pick<Focus, 'fault'>) => t(`coach.fault.${fault}`);
  const tally = ({ good, turns }: Attempt) => t('drill.tally', { good, turns });

  function attemptLine(attempt: NonNullable<Debrief['attempt']>): string {
    if (attempt.turns === 0) return t('debrief.unjudged');
    return t(attempt.passed ? 'debrief.passed' : 'debrief.notPassed', { tally: tally(attempt) });
  }

  function focusLine({ newFocus, reviewed }: Debrief): string | null {
    if (!newFocus) return null;
    if (newFocus.fault === reviewed?.fault) return t('debrief.newTarget', { aim: aim(newFocus) });
    return t('debrief.newFocus', { name: name(newFocus) });
  }

  function nextLine({ next, attempt }: Debrief): string | null {
    if (!next || 'tip' in next) return next && next.tip.text[language];
    return attempt
      ? t('debrief.again')
      : t('debrief.tryDrill', { name: next.drill.name[language] });
  }

  return {
    amount,
    name,
    tally,
    /** Such as "Left 24°, right 31°; get within 3°". */
    standing: (focus: Focus) => capital(`${figure(focus)}; ${aim(focus)}`),
    passMark: ({ good, turns }: Drill) =>
      t('drill.markText', {
        turns,
        share: amount(PASS_SHARE, 'share'),
        bounds: good.map(one => t(`coach.sign.${one.sign}`, { value: bound(one) })).join(', '),
      }),
    /** How it went, and what comes next. */
    debrief(debrief: Debrief): [past: string, next: string] {
      const { promoted, attempt, reviewed } = debrief;
      const past = [
        scoreLine(debrief),
        attempt && attemptLine(attempt),
        reviewed &&
          t(`debrief.${reviewed.progress}`, { name: name(reviewed), figure: figure(reviewed) }),
        promoted && t('debrief.promoted', { stage: t(`coach.stage.${promoted}`) }),
      ];
      const next = [focusLine(debrief), nextLine(debrief)];
      return [past.filter(Boolean).join(' '), next.filter(Boolean).join(' ')];
    },
  };
}
