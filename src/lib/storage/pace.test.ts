import { Pacer } from './pace';

/** As on a locked Android phone, no timer fires until a test says so. */
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  delete globalThis.requestIdleCallback;
  jest.useRealTimers();
});

async function resting(pacer = new Pacer(-Infinity)) {
  const ended = jest.fn();
  void pacer.rest().then(ended);
  const hasEnded = async () => {
    for (let turn = 0; turn < 5; turn++) await Promise.resolve();
    return ended.mock.calls.length > 0;
  };
  expect(await hasEnded()).toBe(false);
  return hasEnded;
}

test('a rest ends on the idle callback while timers are frozen', async () => {
  const idle = (globalThis.requestIdleCallback = jest.fn());
  const hasEnded = await resting();
  idle.mock.calls[0][0]();
  expect(await hasEnded()).toBe(true);
});

test('a rest ends on its timer where the thread is never idle', async () => {
  globalThis.requestIdleCallback = jest.fn();
  const hasEnded = await resting();
  jest.runOnlyPendingTimers();
  expect(await hasEnded()).toBe(true);
});

test('a rest ends when it is woken, and the next is due after a slice of work', async () => {
  const pacer = new Pacer(-Infinity);
  const hasEnded = await resting(pacer);
  pacer.wake();
  expect(await hasEnded()).toBe(true);
  await pacer.rest();
  jest.setSystemTime(Date.now() + 30);
  await resting(pacer);
});
