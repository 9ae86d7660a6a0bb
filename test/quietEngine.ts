import { Engine } from '~/engine/engine';

/** An engine on this clock, with nobody listening. */
export function quietEngine(now: () => number) {
  return new Engine({ now, unasked: () => false, onFall() {}, onFix() {}, onTick() {} });
}
