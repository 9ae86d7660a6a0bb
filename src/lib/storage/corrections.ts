import { CorrectionError } from '~/engine/run/correctParts';
import type { Steps } from '~/engine/steps';
import { originalOf, type RunRecord } from '~/model/run';

import type { Pages } from './catalog/pages';
import { isRecording, save } from './changes';
import type { Held } from './held';
import { inSteps } from './pace';
import type { Reader } from './reader';

/** Stores what `change` makes of a run, in its place. */
export async function amend(
  pages: Pages,
  held: Held,
  reader: Reader,
  id: string,
  change: (record: RunRecord) => Steps<RunRecord>,
): Promise<void> {
  const stored = await reader.record(id);
  const record = await inSteps(pages.store, originalOf(stored), change(stored));
  await held.save(id);
  if (await isRecording(pages, id)) throw new CorrectionError('recording');
  await save(pages, record);
}
