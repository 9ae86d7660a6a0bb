import { Coach } from '~/lib/coaching/coach';
import { NEWCOMER } from '~/lib/coaching/learner';
import { resultOf, turnsOf } from './skiedTurns';

/** A coach with a skier whose descents follow each other five minutes apart. */
export function coached({ learner = {}, ...chosen } = {}) {
  const options = { verbosity: 'detailed', pro: true, ...chosen };
  const coach = new Coach({ ...NEWCOMER, ...learner }, () => options);
  let heard;
  let descents = 0;
  coach.on('tip', tip => heard.tips.push(tip));
  coach.on('drilled', (_, good) => (heard.goodTurns += Number(good)));
  coach.on('debrief', debrief => (heard.debrief = debrief));

  function skiTurns(turns) {
    heard = { tips: [], goodTurns: 0, debrief: null, turns };
    for (const turn of turns) coach.hear(turn);
    coach.close(resultOf(turns), turns);
    const { tips, debrief } = heard;
    const cues = [...tips, debrief?.next?.tip].filter(
      tip => tip && !tip.trigger.startsWith('better'),
    );
    return { ...heard, cues, focus: coach.learner.focus?.fault };
  }

  function ski(how = {}, script = {}, bpm = null) {
    const shiftMs = 300_000 * descents++;
    const turns = turnsOf(how, { seed: descents, rates: { accel: 50, gyro: 25 }, ...script }, bpm);
    return skiTurns(
      turns.map(turn => ({ ...turn, startT: turn.startT + shiftMs, endT: turn.endT + shiftMs })),
    );
  }
  return { coach, options, ski };
}
