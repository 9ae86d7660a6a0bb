// What the skier has written around a run, on its way into and out of a backup.
import { sameLine } from '~/engine/pistes/sameLine';
import type { Labels } from '~/formats/labels';
import { dayOf } from '~/lib/days/totals';
import { MAX_NAME_LENGTH } from '~/model/day';
import type { RunRecord } from '~/model/run';

import type { Pages } from '../catalog/pages';
import { pupilLabelsOf, restorePupil } from '../lessons/backup';
import { tracedOf } from '../runs/digest';
import { ifDamaged } from '../values';
import { readNote, restoreNote, tidied } from './notes';
import { isIdentical, readNames, readNamesToChange, writeNames } from './pisteNames';

export async function labelsOf(pages: Pages, record: RunRecord): Promise<Labels> {
  const { store } = pages;
  const names = await readNames(store);
  const descents = names.length > 0 ? tracedOf(record) : [];
  const pistes = names
    .filter(
      ({ line, runId }) => runId === record.run.id || descents.some(d => sameLine(line, d.line)),
    )
    .map(({ name, line }) => ({ name, line }));
  const day = await readNote(store, dayOf(record.run));
  return { day, pistes, ...(await pupilLabelsOf(pages, record.run)) };
}

/** What the phone has wins. */
export async function restoreLabels(pages: Pages, { run }: RunRecord, labels: Labels) {
  const { store } = pages;
  if (labels.pupil) await restorePupil(pages, labels.pupil);
  await restoreNote(store, dayOf(run), labels.day);

  const names = await ifDamaged(readNamesToChange(store), null);
  if (!names) return;
  const added = labels.pistes
    .map(({ name, line }) => ({ name: tidied(name, MAX_NAME_LENGTH), line, runId: run.id }))
    .filter(
      ({ name, line }) =>
        name !== '' &&
        !names.some(has => (has.name === name ? isIdentical : sameLine)(has.line, line)),
    );
  if (added.length > 0) await writeNames(store, [...added, ...names]);
}
