import type { Sample } from '~/model/sample';
import { METRES_PER_DEG } from '~/util/geo';
import { RAD_PER_DEG } from '~/util/math';
import type { Body } from './body';
import { CHANNEL, type Noise } from './noise';
import { restingPose } from './pose';
import type { Place, Script } from './script';

const MOUNTAIN_TOP: Place = { lat: 46.95, lon: 10.98, altM: 2600 };
const BARO_NOISE_HPA = 0.015;
const GPS_NOISE_M = 1.5;
/** A receiver's error wanders; it does not jump from fix to fix. */
const GPS_WANDER_S = 11.3;
const GPS_VERTICAL_FACTOR = 1.6;
const GPS_SPEED_NOISE_MPS_PER_M = 0.07;
const BEST_ACCURACY_M = 3;

/** The standard atmosphere. */
const pressureHpa = (altM: number) => 1013.25 * (1 - altM / 44330.8) ** 5.25588;

/** The barometer and the satellite receiver of a phone that the body carries. */
export class Locator {
  private readonly origin: Place;
  private readonly weather: number;
  private readonly scale: number;
  private readonly pose = restingPose(0);

  constructor(
    private readonly body: Body,
    private readonly noise: Noise,
    private readonly script: Script,
  ) {
    this.origin = script.origin ?? MOUNTAIN_TOP;
    this.weather = script.originHpa ? script.originHpa / pressureHpa(this.origin.altM) : 1;
    this.scale = script.noise ?? 1;
  }

  baro(t: number, s: number, index: number): Sample {
    this.body.locate(s);
    const hPa = this.weather * pressureHpa(this.origin.altM + this.body.position.upM);
    return ['baro', t, hPa + this.scale * BARO_NOISE_HPA * this.noise.white(CHANNEL.baro, index)];
  }

  fix(t: number, s: number, index: number): Sample | null {
    const {
      noiseM = GPS_NOISE_M * this.scale,
      speed = true,
      altitude = true,
      outages,
    } = this.script.gps ?? {};
    if (outages?.some(({ atS, seconds }) => s >= atS && s < atS + seconds)) return null;
    const errorM = (axis: number) =>
      noiseM * this.noise.smooth(CHANNEL.position + axis, s / GPS_WANDER_S);
    const speedErrorMps =
      noiseM * GPS_SPEED_NOISE_MPS_PER_M * this.noise.white(CHANNEL.speed, index);

    this.body.locate(s);
    const { eastM, northM, upM } = this.body.position;
    const { speedMs, course } = this.body.pose(s, this.pose);
    const { lat, lon, altM } = this.origin;
    const bearingDeg = (((90 - course / RAD_PER_DEG) % 360) + 360) % 360;
    return [
      'fix',
      t,
      lat + (northM + errorM(0)) / METRES_PER_DEG,
      lon + (eastM + errorM(1)) / (METRES_PER_DEG * Math.cos(lat * RAD_PER_DEG)),
      altitude ? altM + upM + GPS_VERTICAL_FACTOR * errorM(2) : null,
      speed ? Math.abs(speedMs + speedErrorMps) : null,
      BEST_ACCURACY_M + noiseM,
      speed && speedMs > 0 ? bearingDeg : null,
    ];
  }
}
