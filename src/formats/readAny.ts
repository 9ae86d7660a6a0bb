// Finds what a file holds, by its content, and goes through archives an entry at a time.
import { archiveItems } from './archiveItems';
import { type Content, contentOf, peek, type Source } from './content';
import { FileError, type FileErrorKind, refuse } from './errors';
import { JSON_FORMAT, SKIERS_FILE } from './json';
import { type Backup, readBackup } from './readJson';
import { span, type Step, stepThrough } from './step';
import { decodeText, firstCharacter } from './text';
import { daysOf, type TrackDay } from './tracks/days';
import { readFit } from './tracks/fit';
import { isFit } from './tracks/fitPieces';
import type { Log } from './tracks/log';
import type { Listed } from './tracks/strava';
import { isTcx, readXmlTrack } from './tracks/xmlTrack';
import { Allowance, gunzipped, isGzip } from './unpack/inflate';
import { seekable } from './unpack/seekable';
import { firstName, isZip } from './unpack/zip';

/** A Slopes file in a season's zip in an account's zip makes three. */
const MAX_NESTING = 4;
/** The share of a file's time that goes to reading it, and of a nested zip's to finding its directory. */
const READING = 0.55;
const SEEKING = 0.1;

/**
 * `path` leads to a file within an archive, and is empty for the picked file itself. `step` is for
 * what is left to do with it.
 */
export type Found = { path: string } & (
  { days: TrackDay[]; step: Step } | { backup: Backup; step: Step } | { error: FileError }
);

interface Place {
  path: string;
  nesting: number;
  onlySkiing: boolean;
  listed?: Listed;
  allowance: Allowance;
  step: Step;
}

/** What a name promises. It only titles an error, and tells a broken track from a photo. */
function promisedBy(path: string): FileErrorKind | null {
  const name = path.slice(path.lastIndexOf('/') + 1).replace(/\.gz$/i, '');
  // macOS adds such a shadow for each file when it zips a folder.
  if (name.startsWith('._')) return null;
  if (/^run-\d{8}-.*\.json$/i.test(name) || path.endsWith(SKIERS_FILE)) return 'backup';
  if (/\.gpx$/i.test(name)) return 'gpx';
  return /\.(tcx|fit|slopes|skiz|zip)$/i.test(name) ? 'file' : null;
}

/** Archives have much other JSON, which is not worth reading. A script may have reordered ours. */
const mayBeBackup = (head: string) =>
  head.includes(JSON_FORMAT) ||
  /^\s*{\s*"(version|session|labels|run|corrected|skiers)"/.test(head);

/** A file's failure is a finding like any other. In an archive, what is no track is passed over. */
function* failure(error: unknown, kind: FileErrorKind, place: Place): Generator<Found> {
  const { path, allowance } = place;
  // Once the allowance is spent, every later file would fail too.
  if (!(error instanceof FileError) || (place.nesting > 0 && allowance.isSpent)) throw error;
  const promised = promisedBy(path);
  const { reason } = error;
  if (reason !== 'notGpx' && reason !== 'empty') {
    if (path && reason === 'notActivity') return;
    yield { path, error: new FileError(kind, reason, error.detail) };
  } else if (promised === 'backup') {
    yield { path, error: new FileError('backup', 'damaged') };
  } else if (promised || !path) {
    yield { path, error: new FileError(promised ?? 'gpx', reason) };
  }
}

async function tracksIn(
  read: (onlySkiing: boolean, step: Step) => Promise<Log>,
  { path, onlySkiing, listed, step }: Place,
): Promise<Found> {
  const sifted = onlySkiing && path !== '' && listed?.isOtherSport !== false;
  const log = await read(sifted, span(step, 0, READING));
  const days = await stepThrough(daysOf(log, listed?.title), step);
  return { path, days, step: span(step, READING, 1) };
}

async function* readZip(content: Content, place: Place): AsyncGenerator<Found> {
  const zip = content.source ?? (await seekable(content, span(place.step, 0, SEEKING)));
  const step = span(place.step, content.source ? 0 : SEEKING, 1);
  for await (const item of archiveItems(zip, place.allowance, step)) {
    const path = [place.path, item.name].filter(Boolean).join('/');
    const inner = { ...place, path, step: item.step, listed: undefined };
    if ('content' in item) {
      yield* read(item.content, { ...inner, listed: item.listed });
      continue;
    }
    try {
      yield await tracksIn(item.readDay, inner);
    } catch (error) {
      yield* failure(error, 'file', inner);
    }
  }
}

async function* read(unknown: Content, place: Place): AsyncGenerator<Found> {
  const { path, step } = place;
  let kind = promisedBy(path) ?? 'file';
  try {
    if (place.onlySkiing && place.listed?.isOtherSport) refuse('otherSport');
    const content = await peek(unknown);
    const { head } = content;
    const first = firstCharacter(head);

    if (isZip(head) || isGzip(head)) {
      if (place.nesting === MAX_NESTING) refuse('runaway');
      const within = { ...place, nesting: place.nesting + 1 };
      if (isGzip(head)) return yield* read(gunzipped(content, place.allowance), within);
      if (promisedBy(firstName(head)) === 'backup') kind = 'backup';
      yield* readZip(content, within);
    } else if (isFit(head)) {
      yield await tracksIn((...how) => readFit(content, ...how), place);
    } else if (first === '<') {
      kind = isTcx(head) ? 'file' : 'gpx';
      yield await tracksIn((...how) => readXmlTrack(content, ...how), place);
    } else if (first === '{' && (!path || kind === 'backup' || mayBeBackup(decodeText(head)))) {
      kind = 'backup';
      const backup = await readBackup(content, span(step, 0, READING));
      yield { path, backup, step: span(step, READING, 1) };
    } else {
      refuse(head.length === 0 ? 'empty' : 'notGpx');
    }
  } catch (error) {
    yield* failure(error, kind, place);
  }
}

export const isLeftOut = (found: Found) => 'error' in found && found.error.reason === 'otherSport';

/**
 * Every track and backup in a file, and every failure. Other sports in an archive come as such
 * failures, but not its only activity: people ski with a watch that has no profile for it.
 */
export async function* readAny(source: Source, step: Step): AsyncGenerator<Found> {
  const readAll = (onlySkiing: boolean) => {
    const allowance = new Allowance(source.size);
    return read(contentOf(source), { path: '', nesting: 0, onlySkiing, allowance, step });
  };

  let count = 0;
  let lone: Found | null = null;
  for await (const found of readAll(true)) {
    if (lone) yield lone;
    lone = ++count === 1 && isLeftOut(found) ? found : null;
    if (!lone) yield found;
  }
  if (lone) yield* readAll(false);
  if (count === 0) yield { path: '', error: new FileError('gpx', 'emptyArchive') };
}
