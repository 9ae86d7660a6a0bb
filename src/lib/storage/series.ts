// Points and turns as chunks of columns. A change here, or to DECIMALS or the order of PHASES or
// SIDES, changes the stored format and needs a migration.
import { DECIMALS, PHASES, SIDES, type TrackPoint, type Turn } from '~/model/run';

import { decodeColumn, encodeColumn } from './columns';

export type Chunk<Row> = { [Field in keyof Row]: string };

export interface Series<Row> {
  name: string;
  chunkRows: number;
  encode(rows: readonly Row[]): Chunk<Row>;
  decode(chunk: Chunk<Row>): Row[];
}

export const POINTS: Series<TrackPoint> = {
  name: 'points',
  chunkRows: 1024,
  encode(points) {
    const column = (pick: (point: TrackPoint) => number | null, decimals = 0) =>
      encodeColumn(points.map(pick), decimals);
    return {
      t: column(p => p.t),
      lat: column(p => p.lat, DECIMALS.lat),
      lon: column(p => p.lon, DECIMALS.lon),
      altM: column(p => p.altM, DECIMALS.altM),
      speedMs: column(p => p.speedMs, DECIMALS.speedMs),
      pressureHpa: column(p => p.pressureHpa, DECIMALS.pressureHpa),
      phase: column(p => PHASES.indexOf(p.phase)),
      afterGap: column(p => (p.afterGap ? 1 : 0)),
    };
  },
  decode(chunk) {
    const lat = decodeColumn(chunk.lat, DECIMALS.lat);
    const lon = decodeColumn(chunk.lon, DECIMALS.lon);
    const altM = decodeColumn(chunk.altM, DECIMALS.altM);
    const speedMs = decodeColumn(chunk.speedMs, DECIMALS.speedMs);
    const pressureHpa = decodeColumn(chunk.pressureHpa, DECIMALS.pressureHpa);
    const phase = decodeColumn(chunk.phase, 0);
    const afterGap = decodeColumn(chunk.afterGap, 0);
    return decodeColumn(chunk.t, 0).map((t, i) => ({
      t: t ?? 0,
      lat: lat[i] ?? null,
      lon: lon[i] ?? null,
      altM: altM[i] ?? null,
      speedMs: speedMs[i] ?? null,
      pressureHpa: pressureHpa[i] ?? null,
      phase: PHASES[phase[i]!]!,
      afterGap: afterGap[i] === 1,
    }));
  },
};

export const TURNS: Series<Turn> = {
  name: 'turns',
  chunkRows: 128,
  encode(turns) {
    const column = (pick: (turn: Turn) => number | null, decimals = 0) =>
      encodeColumn(turns.map(pick), decimals);
    return {
      side: column(turn => SIDES.indexOf(turn.side)),
      startT: column(turn => turn.startT),
      endT: column(turn => turn.endT),
      edgeAngleDeg: column(turn => turn.edgeAngleDeg, DECIMALS.edgeAngleDeg),
      radiusM: column(turn => turn.radiusM, DECIMALS.radiusM),
      quality: column(turn => turn.quality),
    };
  },
  decode(chunk) {
    const startT = decodeColumn(chunk.startT, 0);
    const endT = decodeColumn(chunk.endT, 0);
    const edgeAngleDeg = decodeColumn(chunk.edgeAngleDeg, DECIMALS.edgeAngleDeg);
    const radiusM = decodeColumn(chunk.radiusM, DECIMALS.radiusM);
    const quality = decodeColumn(chunk.quality, 0);
    return decodeColumn(chunk.side, 0).map((side, i) => ({
      side: SIDES[side!]!,
      startT: startT[i] ?? 0,
      endT: endT[i] ?? 0,
      edgeAngleDeg: edgeAngleDeg[i] ?? 0,
      radiusM: radiusM[i] ?? null,
      quality: quality[i] ?? 0,
    }));
  },
};
