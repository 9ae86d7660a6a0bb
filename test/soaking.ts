/**
 * A test file takes a quick sample of its cases, and all of them when a soak file imports it.
 * Gives whichever applies.
 */
export function quickOrSoak<T>(quick: T, soak: T): T {
  return expect.getState().testPath!.endsWith('.soak.test.ts') ? soak : quick;
}
