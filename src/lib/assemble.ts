import { Alerts } from '~/lib/alert/alerts';
import { Display } from '~/lib/live/display';
import type { Alarm } from '~/lib/ports/alarm';
import { Recorder, type RecorderOptions } from '~/lib/recorder/recorder';
import { Keeper } from '~/lib/storage/keeper';
import type { Archive } from '~/lib/storage/types';
import type { Run } from '~/model/run';

interface Parts extends Omit<RecorderOptions, 'countedOn' | 'saved'> {
  archive: Archive;
  alarm: Alarm;
}

/** The recorder with its listeners, as the app, the command line and the tests all run it. */
export function assemble({ archive, alarm, ...rest }: Parts) {
  const recorder: Recorder = new Recorder({
    ...rest,
    countedOn: day => archive.countedOn(day),
    saved: () => keeper.tried(),
  });
  // The alert comes first, so that it hears of a fall before anything else does.
  const alerts = new Alerts(recorder, alarm);
  const keeper: Keeper = new Keeper(archive, recorder, alerts);
  const display = new Display(recorder, alerts, keeper);

  return {
    recorder,
    alerts,
    keeper,
    display,

    /** Stops leftovers, brings back an alert, and gives the runs that a kill cut off. */
    async launch(): Promise<Run[]> {
      // The alert is asked for first, so that a slow or failed recovery cannot hold it up.
      const resumed = archive.alert().then(stored => stored && alerts.resume(stored));
      const opened = keeper.recover();
      await Promise.allSettled([recorder.launch(), resumed, opened]);
      await resumed;
      return opened;
    },

    /** Goes idle and drops all that is unsaved, so that the archive can be cleared for good. */
    async reset(): Promise<void> {
      await recorder.abandon();
      const closed = alerts.close();
      await Promise.all([keeper.drop(), closed]);
    },
  };
}
