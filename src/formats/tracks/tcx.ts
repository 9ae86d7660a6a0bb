import type { Fix } from '~/model/sample';

import type { Attributes, XmlReader } from '../xml';
import { blankFix, type Log } from './log';

/** Garmin's Training Center XML: every point of every activity. */
export class TcxReader implements XmlReader {
  /** One for each activity: `Running`, `Biking` or `Other`. */
  readonly sports: string[] = [];

  private point: Fix | null = null;

  constructor(private readonly log: Log) {}

  open(name: string, path: readonly string[], attributes: () => Attributes): void {
    if (name === 'Activity') this.sports.push(attributes().Sport ?? '');
    if (name !== 'Trackpoint') return;
    // A course is a route, and its times are a pace to keep.
    if (path.includes('Course')) this.log.untimed++;
    else this.point = blankFix();
  }

  close(name: string, path: readonly string[], text: string): void {
    const { point, log } = this;
    if (!point) return;
    if (name === 'Time' && Number.isNaN(point.t)) point.t = log.times.read(text);
    else if (name === 'LatitudeDegrees') point.lat = log.degrees(text, 90);
    else if (name === 'LongitudeDegrees') point.lon = log.degrees(text, 180);
    else if (name === 'AltitudeMeters') point.altM ??= log.number(text);
    else if (name === 'Speed' && path[path.length - 1] === 'TPX')
      point.speedMs ??= log.number(text);
    else if (name === 'Trackpoint') {
      log.add(point);
      this.point = null;
    }
  }
}
