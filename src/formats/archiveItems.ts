import type { Content, Source } from './content';
import { span, type Step } from './step';
import type { Log } from './tracks/log';
import { skiAppOf } from './tracks/skiApps';
import { type Listed, readStravaList, STRAVA_LIST } from './tracks/strava';
import type { Allowance } from './unpack/inflate';
import { entryContent } from './unpack/zip';
import { zipEntries } from './unpack/zipDirectory';

const APP_FILE = /\.(csv|xml)$/i;

/** One file of a zip, or the folder of files that a ski app makes of one day. */
export type Item = { name: string; step: Step } & (
  { content: Content; listed?: Listed } | { readDay(onlySkiing: boolean, step: Step): Promise<Log> }
);

const folderOf = (name: string) => name.slice(0, name.lastIndexOf('/') + 1);

/** In the order in which they lie in the zip, each with its share of the steps. */
export async function* archiveItems(
  zip: Source,
  allowance: Allowance,
  step: Step,
): AsyncGenerator<Item> {
  const pause = () => step(0);
  const files = [];
  const byName = new Map<string, Content>();
  const listed = new Map<string, Listed>();
  /** Where the last of each folder's files ends that could be a ski app's. */
  const folderEnds = new Map<string, number>();

  for (const entry of await zipEntries(zip, step)) {
    await pause();
    const name = entry.name.replaceAll('\\', '/');
    const folder = folderOf(name);
    const content = entryContent(zip, entry, allowance);
    files.push({ name, content, from: entry.at / zip.size, to: entry.end / zip.size });
    if (!APP_FILE.test(name)) continue;
    byName.set(name.toLowerCase(), content);
    folderEnds.set(folder, entry.end / zip.size);
    if (name !== folder + STRAVA_LIST) continue;
    for (const [file, about] of await readStravaList(content, pause))
      listed.set(folder + file, about);
  }

  for (const { name, content, from, to } of files) {
    await step(Math.min(from, to));
    const folder = folderOf(name);
    const fileOf = (file: string) => byName.get(folder.toLowerCase() + file);
    const app = APP_FILE.test(name) && skiAppOf(fileOf);
    const folderEnd = folderEnds.get(folder);
    if (!app) {
      yield { name, content, listed: listed.get(name), step: span(step, from, to) };
    } else if (folderEnds.delete(folder)) {
      const readDay = (onlySkiing: boolean, reading: Step) => app(fileOf, onlySkiing, reading);
      yield { name: folder.slice(0, -1), readDay, step: span(step, from, folderEnd!) };
    }
  }
}
