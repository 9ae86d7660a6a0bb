/** The rising steps of the alarm. */
export type Urgency = 0 | 1 | 2;

/** The loud tone and the vibration. No call throws. */
export interface Alarm {
  /** Takes over the phone's audio. */
  begin(): void;
  /** One tone with one vibration, both under a second long. */
  pulse(urgency: Urgency): void;
  end(): void;
}
