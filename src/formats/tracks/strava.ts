import type { Content } from '../content';
import { FileError } from '../errors';
import { readCsv } from '../readCsv';
import type { Step } from '../step';
import { isOtherSport } from './sport';

export const STRAVA_LIST = 'activities.csv';

/** What an archive says of a file in it. */
export interface Listed {
  title: string;
  isOtherSport: boolean | null;
}

/**
 * The list in Strava's archive, by file. It has each activity's name and type as the skier left
 * them, where the files are as they were uploaded. Its headings are translated, so places count.
 */
export async function readStravaList(content: Content, step: Step): Promise<Map<string, Listed>> {
  const listed = new Map<string, Listed>();
  try {
    await readCsv(content, step, cells => {
      const [, , title = '', type = ''] = cells;
      const file = cells
        .slice(4)
        .map(cell => cell.trim())
        .find(cell => cell.startsWith('activities/'));
      if (file) listed.set(file, { title, isOtherSport: isOtherSport(type) });
    });
  } catch (error) {
    // The files then speak for themselves.
    if (!(error instanceof FileError)) throw error;
  }
  return listed;
}
