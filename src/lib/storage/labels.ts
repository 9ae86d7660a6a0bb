// What the skier has written around a run, on its way into and out of a backup.
import { sameLine } from '~/engine/pistes/sameLine';
import type { Labels } from '~/formats/labels';
import { dayOf } from '~/lib/days/totals';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { MAX_NAME_LENGTH } from '~/model/day';
import type { RunRecord } from '~/model/run';

import { tracedOf } from './digest';
import { readNote, tidied, writeNote } from './notes';
import { isIdentical, readNames, writeNames } from './pisteNames';

export async function labelsOf(store: KeyValueStore, record: RunRecord): Promise<Labels> {
  const names = await readNames(store);
  const descents = names.length > 0 ? tracedOf(record) : [];
  const pistes = names
    .filter(
      ({ line, runId }) => runId === record.run.id || descents.some(d => sameLine(line, d.line)),
    )
    .map(({ name, line }) => ({ name, line }));
  return { day: await readNote(store, dayOf(record.run)), pistes };
}

/** What the phone has wins. */
export async function restoreLabels(store: KeyValueStore, { run }: RunRecord, labels: Labels) {
  const own = await readNote(store, dayOf(run));
  const note = { name: own.name || labels.day.name, note: own.note || labels.day.note };
  if (note.name !== own.name || note.note !== own.note) await writeNote(store, dayOf(run), note);

  const names = await readNames(store);
  const added = labels.pistes
    .map(({ name, line }) => ({ name: tidied(name, MAX_NAME_LENGTH), line, runId: run.id }))
    .filter(
      ({ name, line }) =>
        name !== '' &&
        !names.some(has => (has.name === name ? isIdentical : sameLine)(has.line, line)),
    );
  if (added.length > 0) await writeNames(store, [...added, ...names]);
}
