// Gives a run to somebody else.
import { v4 as uuid } from 'uuid';

import { CorrectionError } from '~/engine/run/correctParts';
import { dayOf } from '~/lib/days/totals';
import type { Run } from '~/model/run';
import { localDay } from '~/util/time';

import type { Pages } from '../catalog/pages';
import { withCatalog } from '../catalog/rebuild';
import { lessonPage, setUnswept } from '../catalog/roster';
import { list, unlist } from '../catalog/update';
import { DamagedRecordError } from '../errors';
import { headKey } from '../keys';
import { addLesson, lessonsOfKnown } from '../lessons/changes';
import { noteLeaving } from '../lessons/sweep';
import { isRecording } from './changes';
import { type Head, isPinned, readHead, summaryOf, writeHead } from './heads';
import type { Held } from './held';
import type { Reader } from './reader';

type InLesson = { run: Pick<Run, 'sessionId'> };

/** The original goes along, so that an undo does not move the run back. */
function movedTo<Whole extends InLesson & { corrected?: { original: InLesson } }>(
  sessionId: string | null,
  whole: Whole,
): Whole {
  const moved = <Part extends InLesson>(part: Part) => ({
    ...part,
    run: { ...part.run, sessionId },
  });
  const { corrected } = whole;
  return {
    ...moved(whole),
    ...(corrected && { corrected: { ...corrected, original: moved(corrected.original) } }),
  };
}

/** Of several on the run's day, the last that had begun, or else the first. */
async function lessonFor(pages: Pages, run: Run, pupilId: string): Promise<string> {
  let chosen: string | undefined;
  for (const [id, startedAt] of await lessonsOfKnown(pages, pupilId)) {
    if (id === run.sessionId) return id;
    const skied = (await lessonPage(pages, id))?.runs.map(([, , day]) => day) ?? [];
    const sameDay = [localDay(startedAt, run.utcOffsetMin), ...skied].includes(dayOf(run));
    if (sameDay && (!chosen || startedAt <= run.startedAt)) chosen = id;
  }
  if (chosen) return chosen;
  const id = uuid();
  await addLesson(pages, { id, startedAt: run.startedAt, pupilId });
  // In case the run never arrives.
  await setUnswept(pages, pupilId, true);
  return id;
}

/** One write moves it, however damaged its rows. Without a digest it is pending, as in format 1. */
async function moveHead(pages: Pages, head: Head, sessionId: string | null): Promise<void> {
  const moved = { ...movedTo(sessionId, head), digest: undefined };
  await pages.beginChange();
  await writeHead(pages.store, moved);
  await withCatalog(pages, async () => {
    await unlist(pages, summaryOf(head));
    await list(pages, { run: summaryOf(moved) });
  });
}

export async function moveRun(
  pages: Pages,
  held: Held,
  reader: Reader,
  id: string,
  pupilId: string | null,
): Promise<void> {
  const head = await readHead(pages.store, id);
  const unsaved = held.get(id);
  if (!unsaved && !isPinned(head) && (await isRecording(pages, id))) {
    throw new CorrectionError('recording');
  }
  const run = unsaved?.run ?? (head && summaryOf(head));
  if (!run) throw new DamagedRecordError(headKey(id));
  const sessionId =
    pupilId === null ? null : await withCatalog(pages, () => lessonFor(pages, run, pupilId));
  if (sessionId === run.sessionId) return;

  await noteLeaving(pages, run);
  if (head && !unsaved) await moveHead(pages, head, sessionId);
  reader.forget(id);
  // It may have closed again meanwhile.
  const record = held.get(id);
  if (record) held.add(movedTo(sessionId, record));
  // The run has moved. Without room, it stays held or pending.
  await (record ? held.save(id) : reader.record(id)).catch(() => {});
}
