// A sample of mishaps.soak.test.ts.
import { Outing } from './mishaps';

const outing = new Outing('lesson');
let writes;
beforeAll(async () => void (writes = await outing.skiUndisturbed()));

test('a kill at any write of a fall leaves no fall without its alert', async () => {
  const ofFall = writes.filter(({ falls: [fall], dueT }) => fall?.t >= dueT);
  expect(ofFall.length).toBeGreaterThan(1);
  for (const killed of ofFall) await outing.expectSurvivesKill(killed);
});

test('after a second kill, during the launch, the next descent still starts a run', async () => {
  const duringLaunch = await outing.expectSurvivesKill(writes[25]);
  await outing.expectSurvivesKill(duringLaunch[duringLaunch.length >> 1]);
});

test.each([15_000, Infinity])('a disk that is full for %d ms costs nothing', forMs =>
  outing.expectSurvivesFullDisk(12, forMs),
);
