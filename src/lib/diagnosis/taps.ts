import type { FeedListener, SensorFeed } from '~/lib/ports/sensorFeed';
import { collect, deliver, type Sample, type SampleSink } from '~/model/sample';

type Tap = (sample: Sample) => void;

/** Lets others read the raw samples on their way to the recorder. Untapped, it adds no work for them. */
export class Taps {
  /** To be given to the recorder. */
  readonly feed: SensorFeed;
  private readonly taps = new Set<Tap>();
  private running: { listener: FeedListener; door: FeedListener } | null = null;

  constructor(feed: SensorFeed) {
    this.feed = {
      start: (listener, options) => {
        const door = {
          ...direct(listener),
          tick: listener.tick.bind(listener),
          status: listener.status.bind(listener),
        };
        this.running = { listener, door };
        this.connect();
        return feed.start(door, options);
      },
      probe: () => feed.probe(),
      setIndoor: indoor => feed.setIndoor(indoor),
      restartMotion: () => feed.restartMotion(),
      stop: () => feed.stop(),
      now: () => feed.now(),
    };
  }

  /** Gives the function that takes the tap off again. A tap must not throw. */
  add(tap: Tap): () => void {
    this.taps.add(tap);
    this.connect();
    return () => {
      this.taps.delete(tap);
      this.connect();
    };
  }

  private connect(): void {
    if (!this.running) return;
    const { listener, door } = this.running;
    const pass = (sample: Sample) => {
      for (const tap of this.taps) tap(sample);
      deliver(sample, listener);
    };
    Object.assign(door, this.taps.size > 0 ? collect(pass) : direct(listener));
  }
}

function direct(sink: SampleSink): SampleSink {
  return {
    accel: sink.accel.bind(sink),
    gyro: sink.gyro.bind(sink),
    baro: sink.baro.bind(sink),
    fix: sink.fix.bind(sink),
  };
}
