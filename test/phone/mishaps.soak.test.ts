import { Outing, OUTING_NAMES } from './mishaps';

describe.each(OUTING_NAMES)('a %s', name => {
  const outing = new Outing(name);
  let writes;
  beforeAll(async () => void (writes = await outing.skiUndisturbed()));

  test('survives a kill at every write, and for some a second one during the launch', async () => {
    for (const [index, killed] of writes.entries()) {
      const duringLaunch = await outing.expectSurvivesKill(killed);
      if (index % 100 === 25)
        for (const again of duringLaunch) await outing.expectSurvivesKill(again);
    }
  });

  test('survives a disk that fills at any write, and has room only after Stop', async () => {
    for (let write = 0; write < writes.length - 1; write++)
      await outing.expectSurvivesFullDisk(write);
  });

  test('survives a disk that is full for a quarter of a minute', async () => {
    for (let write = 0; write < writes.length - 1; write += 23) {
      await outing.expectSurvivesFullDisk(write, 15_000);
    }
  });
});
