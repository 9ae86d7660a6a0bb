// The real adapters and recorder on a locked phone, with timers frozen.
import { simulate } from '~/sim/simulate';
import { lie, ski, stand, walk } from '~test/recorderRig';
import { recorderOn } from './recorderOn';

/** It lies flat once its owner lies. */
const POCKET = { yawDeg: 0, pitchDeg: 0, rollDeg: -90 };

describe.each(['ios', 'android'])('on a locked %s phone', os => {
  async function lockedPhone() {
    const on = await recorderOn({ os });
    await on.phone.setLocked(true);
    const rates = { accel: 50, gyro: 25 };
    const live = (...acts) =>
      on.phone.play(simulate({ startT: on.phone.t, acts, rates, phone: POCKET }));
    return { ...on, live };
  }

  test('walking, standing and sitting down at 2.7 g raises no alert', async () => {
    const { live, alertStages } = await lockedPhone();
    await live(walk(40), stand(10), { kind: 'sit', seconds: 20, peakG: 2.7 });
    expect(alertStages).toEqual([]);
    await live(stand(15), { kind: 'fall', peakG: 2.7 }, lie(8));
    expect(alertStages).toEqual(['countdown']);
  });

  test('a 4.2 g click on a table alerts while recording', async () => {
    const { live, alertStages } = await lockedPhone();
    await live(stand(5), { kind: 'table', seconds: 5, peakG: 4.2 });
    expect(alertStages).toEqual(['countdown']);
  });

  test('after auto-stop it does not, but a skier knocked flat in the first turn does', async () => {
    const { live, alertStages, display } = await lockedPhone();
    await live(ski(12), stand(10), walk(30), { kind: 'rest', seconds: 660 });
    expect(display.state.status).toBe('waiting');
    await live({ kind: 'table', seconds: 45, peakG: 4.2 }, stand(5));
    expect(alertStages).toEqual([]);
    await live(stand(2), ski(1), { kind: 'fall', peakG: 4.5 }, lie(5));
    expect(alertStages).toEqual(['countdown']);
  });
});
