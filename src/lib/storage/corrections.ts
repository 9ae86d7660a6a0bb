import { CorrectionError } from '~/engine/run/correctParts';
import type { RunRecord } from '~/model/run';

import type { Pages } from './catalog/pages';
import { isRecording, save } from './changes';
import type { Held } from './held';
import type { Reader } from './reader';

/** Stores what `change` makes of a run, in its place. */
export async function amend(
  pages: Pages,
  held: Held,
  reader: Reader,
  id: string,
  change: (record: RunRecord) => RunRecord,
): Promise<void> {
  const record = change(await reader.record(id));
  await held.save(id);
  if (await isRecording(pages, id)) throw new CorrectionError('recording');
  await save(pages, record);
}
