import { type MatcherView, type X2jOptions, XMLParser } from 'fast-xml-parser';

import type { Fix } from '~/model/sample';

import { FileError } from './errors';
import { GpxTimes } from './gpxTime';

/** Real files, with their extensions, nest about seven deep. */
const MAX_DEPTH = 32;
/** Ten times the highest mountain: beyond it an elevation is a placeholder for "unknown". */
const MAX_ELEVATION_M = 100_000;

/** `NaN` for anything but a number within the limit, the empty text included. */
function numberWithin(limit: number, text: string | undefined): number {
  const value = text ? +text : NaN;
  return value >= -limit && value <= limit ? value : NaN;
}

function isNamed(tag: string, name: string): boolean {
  return tag === name || tag.endsWith(`:${name}`);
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
      // Callbacks get the parser's live path, in place of a string built for each.
      jPath: false,
      // The path then still holds the attributes, but no node is given a copy.
      ignoreAttributes: () => true,
      ignorePiTags: true,
      processEntities: false,
      strictReservedNames: false,
      preserveOrder: true,
      updateTag: this.element.bind(this) as X2jOptions['updateTag'],
      tagValueProcessor: this.text.bind(this),
    }).parse(xml);
  }

  /** Always `false`, which tells the parser to drop the element. */
  private element(tag: string, path: MatcherView): false {
    if (!this.path && !isNamed(tag, 'gpx')) throw new FileError('gpx', 'notGpx');
    this.path = path;
    const depth = path.getDepth();
    if (depth > MAX_DEPTH) throw new FileError('gpx', 'runaway');
    if (this.point && depth > this.pointDepth) return false;

    this.point = null;
    if (isNamed(tag, 'trkpt')) {
      this.point = {
        t: NaN,
        lat: numberWithin(90, path.getAttrValue('lat')),
        lon: numberWithin(180, path.getAttrValue('lon')),
        altM: null,
        speedMs: null,
        accuracyM: null,
        bearingDeg: null,
      };
      this.pointDepth = depth;
      this.points.push(this.point);
    } else if (isNamed(tag, 'rtept')) {
      this.hasRoute = true;
    }
    return false;
  }

  /** Of repeated elements, the first that can be read counts. No text is left to the parser. */
  private text(tag: string, text: string): '' {
    const { point } = this;
    if (!point || this.path!.getDepth() !== this.pointDepth + 1) return '';
    if (point.altM === null && isNamed(tag, 'ele')) {
      const altM = numberWithin(MAX_ELEVATION_M, text.trim());
      if (!Number.isNaN(altM)) point.altM = altM;
    } else if (Number.isNaN(point.t) && isNamed(tag, 'time')) {
      point.t = this.times.read(text);
    }
    return '';
  }
}
