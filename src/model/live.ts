/** How the receiver is doing, judged from its fixes. */
export type GpsState = 'searching' | 'weak' | 'good';

/** Whether the accelerometer can see a fall. */
export type FallWatch = 'starting' | 'on' | 'tooSlow' | 'rangeTooSmall' | 'noSensor';

/** Where the phone last was. */
export interface Position {
  t: number;
  lat: number;
  lon: number;
  altM: number | null;
  accuracyM: number | null;
}
