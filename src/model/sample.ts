/** One position from the receiver. `null` is unknown. */
export interface Fix {
  t: number;
  lat: number;
  lon: number;
  altM: number | null;
  speedMs: number | null;
  accuracyM: number | null;
  bearingDeg: number | null;
}

/**
 * Takes sensor samples one at a time, with `t` in epoch milliseconds.
 * Motion comes as plain numbers so that 150 samples a second allocate nothing.
 */
export interface SampleSink {
  /** In g, gravity included: at rest the axis that points up reads +1. */
  accel(t: number, x: number, y: number, z: number): void;
  /** In rad/s, right-handed: turning left is positive about "up". */
  gyro(t: number, x: number, y: number, z: number): void;
  baro(t: number, hPa: number): void;
  fix(fix: Fix): void;
}

type Maybe = number | null;

/** A sample as a value, in the shape of a trace file's line. */
export type Sample =
  | readonly ['accel' | 'gyro', t: number, x: number, y: number, z: number]
  | readonly ['baro', t: number, hPa: number]
  | readonly [
      'fix',
      t: number,
      lat: number,
      lon: number,
      altM: Maybe,
      speedMs: Maybe,
      accuracyM: Maybe,
      bearingDeg: Maybe,
    ];

export function deliver(s: Sample, sink: SampleSink): void {
  switch (s[0]) {
    case 'accel':
      return sink.accel(s[1], s[2], s[3], s[4]);
    case 'gyro':
      return sink.gyro(s[1], s[2], s[3], s[4]);
    case 'baro':
      return sink.baro(s[1], s[2]);
    case 'fix':
      return sink.fix({
        t: s[1],
        lat: s[2],
        lon: s[3],
        altM: s[4],
        speedMs: s[5],
        accuracyM: s[6],
        bearingDeg: s[7],
      });
  }
}

/** The other way round: a sink that hands on each sample as a value. */
export function collect(take: (sample: Sample) => void): SampleSink {
  return {
    accel: (t, x, y, z) => take(['accel', t, x, y, z]),
    gyro: (t, x, y, z) => take(['gyro', t, x, y, z]),
    baro: (t, hPa) => take(['baro', t, hPa]),
    fix: f => take(['fix', f.t, f.lat, f.lon, f.altM, f.speedMs, f.accuracyM, f.bearingDeg]),
  };
}
