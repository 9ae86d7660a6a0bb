import type { Fix } from '~/model/sample';

import { GPX_CREATOR } from '../gpx';
import type { Attributes, XmlReader } from '../xml';
import { blankFix, type Log } from './log';

/** The geoid lies within this of the ellipsoid, and changes by less than that over a day's skiing. */
const GEOID_M = { most: 110, spread: 15 };

/** GPX 1.0 and 1.1: every point of every track. */
export class GpxReader implements XmlReader {
  /** One for each track, empty where it has none. */
  readonly sports: string[] = [];

  private point: Fix | null = null;
  private pointDepth = 0;
  private geoidM: number | null = null;
  private trackTitle = '';
  private trackStart = 0;
  private isVersion10 = false;
  private isOwn = false;

  /** Each point's `geoidheight`, for as long as no point has had an elevation. */
  private geoids: (number | null)[] | null = [];
  private geoidRange = { low: Infinity, high: -Infinity };

  constructor(private readonly log: Log) {}

  open(name: string, path: readonly string[], attributes: () => Attributes): void {
    if (this.point) return;
    const { log } = this;
    if (name === 'trkpt') {
      const { lat, lon } = attributes();
      const point = blankFix();
      point.lat = log.degrees(lat, 90);
      point.lon = log.degrees(lon, 180);
      this.point = point;
      this.pointDepth = path.length;
      this.geoidM = null;
    } else if (name === 'trk') {
      this.sports.push('');
      this.trackTitle = '';
      this.trackStart = log.fixes.length;
    } else if (name === 'rtept') {
      log.untimed++;
    } else if (path.length === 0) {
      const { version, creator } = attributes();
      this.isVersion10 = version === '1.0';
      this.isOwn = creator === GPX_CREATOR;
    }
  }

  /** Of repeated elements, the first that can be read counts. */
  close(name: string, path: readonly string[], text: string): void {
    const { point, log } = this;
    if (!point) return this.closeOutside(name, path, text);
    const depth = path.length - this.pointDepth;
    if (depth === 0) return this.add(point);
    if (name === 'speed') {
      // Only these two define its unit.
      const defined =
        depth === 1 ? this.isVersion10 : path[path.length - 1] === 'TrackPointExtension';
      if (defined) point.speedMs ??= log.number(text);
    } else if (depth === 1) {
      if (name === 'ele') point.altM ??= log.number(text);
      else if (name === 'time' && Number.isNaN(point.t)) point.t = log.times.read(text);
      else if (name === 'geoidheight') this.geoidM ??= log.number(text);
    }
  }

  private add(point: Fix): void {
    const { log, geoidM, geoidRange } = this;
    this.point = null;
    log.add(point);
    if (point.altM) this.geoids = null;
    if (!this.geoids || this.geoids.length === log.fixes.length) return;
    this.geoids.push(geoidM);
    if (!geoidM) return;
    geoidRange.low = Math.min(geoidRange.low, geoidM);
    geoidRange.high = Math.max(geoidRange.high, geoidM);
  }

  private closeOutside(name: string, path: readonly string[], text: string): void {
    const { log, sports } = this;
    const parent = path[path.length - 1];
    // The app's own titles only repeat the time.
    if (name === 'name' && !this.isOwn) {
      if (parent === 'trk') this.trackTitle = text;
      else if (parent === 'metadata' || parent === 'gpx') log.title = text;
    } else if (name === 'type' && parent === 'trk') {
      sports[sports.length - 1] = text;
    } else if (name === 'trk') {
      const first = log.fixes[this.trackStart];
      if (first) log.trackTitles.push({ t: first.t, title: this.trackTitle });
    } else if (path.length === 0) {
      this.takeGeoidForAltitude();
    }
  }

  /** Some apps write the height above the geoid where the height of the geoid belongs. */
  private takeGeoidForAltitude(): void {
    const { low, high } = this.geoidRange;
    if (!this.geoids || (high <= GEOID_M.most && high - low <= GEOID_M.spread)) return;
    const { fixes } = this.log;
    for (let i = 0; i < fixes.length; i++) fixes[i]!.altM = this.geoids[i] ?? null;
  }
}
