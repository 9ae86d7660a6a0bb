import type { Content } from '../content';
import { FileError, refuse } from '../errors';
import type { Step } from '../step';
import { decodeText } from '../text';
import { readXml, type XmlReader } from '../xml';
import { GpxReader } from './gpx';
import { Log } from './log';
import { isOtherSport } from './sport';
import { TcxReader } from './tcx';

const READERS = new Map<string, new (log: Log) => XmlReader & { sports: string[] }>([
  ['gpx', GpxReader],
  ['TrainingCenterDatabase', TcxReader],
]);

export function isTcx(head: Uint8Array): boolean {
  return /<([\w.-]+:)?TrainingCenterDatabase/.test(decodeText(head));
}

/** GPX or TCX, as the root element has it. */
export async function readXmlTrack(
  content: Content & { head: Uint8Array },
  onlySkiing: boolean,
  step: Step,
  log = new Log(),
): Promise<Log> {
  let sports: string[] | undefined;
  const reader: XmlReader = {
    open(name, path, attributes) {
      const chosen = new (READERS.get(name) ?? refuse('notGpx'))(log);
      sports = chosen.sports;
      reader.open = chosen.open.bind(chosen);
      reader.close = chosen.close.bind(chosen);
      chosen.open(name, path, attributes);
    },
    close() {},
  };

  try {
    await readXml(content, reader, step);
  } catch (error) {
    const head = decodeText(content.head);
    const isOtherXml = !sports && ![...READERS.keys()].some(root => head.includes(root));
    throw isOtherXml && error instanceof FileError ? new FileError('file', 'notGpx') : error;
  }
  if (onlySkiing && sports?.length && sports.every(isOtherSport)) refuse('otherSport');
  // A later date has shown how the earlier ones are meant.
  const { order } = log.times;
  const again = order && log.flaws.has('ambiguousDate');
  return again ? readXmlTrack(content, onlySkiing, step, new Log(order)) : log;
}
