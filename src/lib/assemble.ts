import { Alerts } from '~/lib/alert/alerts';
import { Display } from '~/lib/live/display';
import type { Alarm } from '~/lib/ports/alarm';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { type Duty, watchFrom } from '~/lib/recorder/duty';
import { Recorder, type RecorderOptions } from '~/lib/recorder/recorder';
import { Keeper } from '~/lib/storage/keeper';
import type { Archive } from '~/lib/storage/types';
import { DutyLog } from '~/lib/watch/dutyLog';
import type { Run } from '~/model/run';

interface Parts extends Omit<RecorderOptions, 'countedOn' | 'saved' | 'refusal'> {
  archive: Archive;
  /** The store under the archive. */
  store: KeyValueStore;
  alarm: Alarm;
}

/** The recorder with its listeners, as the app, the command line and the tests all run it. */
export function assemble({ archive, store, alarm, ...rest }: Parts) {
  /** Why no run can be stored. It is learned at launch, so that Start need not wait for storage. */
  let refusal: unknown = null;
  const recorder: Recorder = new Recorder({
    ...rest,
    countedOn: day => archive.countedOn(day),
    refusal: () => refusal,
    saved: async () => void (await Promise.all([keeper.tried(), dutyLog.tried()])),
  });
  // The alert comes first, so that it hears of a fall before anything else does.
  const alerts = new Alerts(recorder, alarm);
  const keeper: Keeper = new Keeper(archive, recorder, alerts);
  const dutyLog: DutyLog = new DutyLog(store, recorder);
  keeper.on('tried', () => keeper.holdsUnsaved && recorder.stayOnUntil(keeper.written()));
  const display = new Display(recorder, alerts, keeper);

  return {
    recorder,
    alerts,
    keeper,
    display,

    /**
     * Stops leftovers, brings back an alert and the watch, and gives the runs that a kill cut off.
     * `onAlertKnown` comes as soon as an answer would find its alert.
     */
    async launch(onAlertKnown = () => {}): Promise<Run[]> {
      // These two are asked for first, so that a slow or failed recovery cannot hold them up.
      const stored = archive.alert();
      const alerted = stored.then(alert => alert && alerts.resume(alert)).finally(onAlertKnown);
      const logged = dutyLog.last();
      const opened = keeper.recover();
      void archive.ready().catch((error: unknown) => (refusal = error));
      const recovered = opened.then(
        () => true,
        () => false,
      );
      const resume = (duty: Duty | null) => duty && recorder.resume(duty, recovered);
      await Promise.allSettled([recorder.launch(), alerted, logged.then(resume), recovered]);
      // A full disk or release 1.0 has logged no duty, but an alert or a cut-off run shows one.
      const cutOff = await opened.catch(() => []);
      const alert = await stored.catch(() => null);
      const lastT = Math.max(alert?.raisedAt ?? 0, ...cutOff.map(run => run.endedAt ?? 0));
      await resume(watchFrom(lastT));
      await alerted;
      return opened;
    },

    /** Goes idle and drops all that is unsaved, so that the archive can be cleared for good. */
    async reset(): Promise<void> {
      refusal = null;
      await recorder.abandon();
      const closed = alerts.close();
      await Promise.all([keeper.drop(), dutyLog.tried(), closed]);
    },
  };
}
