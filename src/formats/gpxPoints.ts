import { type MatcherView, XMLParser } from 'fast-xml-parser';

import type { Fix } from '~/model/sample';

import { FileError } from './errors';
import { GpxTimes } from './gpxTime';

/** Real files, with their extensions, nest about seven deep. */
const MAX_DEPTH = 32;
/** Ten times the highest mountain: beyond it an elevation is a placeholder for "unknown". */
const MAX_ELEVATION_M = 100_000;

/** `NaN` for anything but a number within the limit, the empty text included. */
function numberWithin(limit: number, text: string | undefined): number {
  const value = text?.trim() ? Number(text) : NaN;
  return Math.abs(value) <= limit ? value : NaN;
}

/**
 * Collects track points from the parser's callbacks. No tree is built, which takes a third off the
 * time and most of the memory.
 */
export class GpxPoints {
  /** In file order. `t`, `lat` and `lon` are `NaN` where the file has none that can be read. */
  readonly points: Fix[] = [];
  readonly times = new GpxTimes();
  hasRoute = false;
  /** Where the parser is in the document; `null` until it has met the `gpx` element. */
  path: MatcherView | null = null;

  private point: Fix | null = null;
  private pointDepth = 0;

  parse(xml: string): void {
    new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      removeNSPrefix: true,
      ignorePiTags: true,
      processEntities: false,
      parseTagValue: false,
      preserveOrder: true,
      // Callbacks get the parser's live path in place of a string built for each.
      jPath: false,
      updateTag: (name, path, attributes) => {
        this.element(name, path as MatcherView, attributes);
        return false;
      },
      tagValueProcessor: (name, text) => {
        this.text(name, text);
        return '';
      },
    }).parse(xml);
  }

  private element(name: string, path: MatcherView, attributes: Record<string, string>): void {
    if (!this.path && name !== 'gpx') throw new FileError('gpx', 'notGpx');
    this.path = path;
    const depth = path.getDepth();
    if (depth > MAX_DEPTH) throw new FileError('gpx', 'runaway');

    if (name === 'trkpt') {
      const lat = numberWithin(90, attributes.lat);
      const lon = numberWithin(180, attributes.lon);
      this.point = {
        t: NaN,
        lat,
        lon,
        altM: null,
        speedMs: null,
        accuracyM: null,
        bearingDeg: null,
      };
      this.pointDepth = depth;
      this.points.push(this.point);
    } else if (depth <= this.pointDepth) {
      this.point = null;
    }
    if (name === 'rtept') this.hasRoute = true;
  }

  /** Of repeated elements, the first that can be read counts. */
  private text(name: string, text: string): void {
    const { point } = this;
    if (!point || this.path?.getDepth() !== this.pointDepth + 1) return;
    if (name === 'time' && Number.isNaN(point.t)) {
      point.t = this.times.read(text);
    } else if (name === 'ele' && point.altM === null) {
      const altM = numberWithin(MAX_ELEVATION_M, text);
      if (!Number.isNaN(altM)) point.altM = altM;
    }
  }
}
