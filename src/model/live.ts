/** How the receiver is doing, judged from its fixes. */
export type GpsState = 'searching' | 'weak' | 'good';

/** Why the accelerometer cannot see a fall. */
export type Blindness = 'tooSlow' | 'rangeTooSmall' | 'noSensor';
export type FallWatch = 'starting' | 'on' | Blindness;

export function blindnessOf(fallWatch: FallWatch): Blindness | null {
  return fallWatch === 'on' || fallWatch === 'starting' ? null : fallWatch;
}

/** Where the phone last was. */
export interface Position {
  t: number;
  lat: number;
  lon: number;
  altM: number | null;
  accuracyM: number | null;
}
