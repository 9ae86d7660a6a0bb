import { expect, test } from './support/app';

const POSITION = /\d+\.\d{4,}°\s?N[^]*\d+°\s?\d+\.\d+[′']\s?N/;

const dialled = page => page.evaluate(() => window.opened);

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.opened = [];
    window.open = link => void window.opened.push(link);
  }),
);

async function fall(app, settings = {}) {
  await app.open({ settings });
  await app.play('fall');
  await app.start();
  await expect(app.page.getByRole('alertdialog')).toBeVisible();
}

async function expectStoredFall(app, outcome) {
  await app.page.reload();
  await app.tab('History');
  await app.byId('run-row').click();
  await expect(app.byId('fall-row')).toContainText(outcome);
}

test('Call opens the dialler with the saved number and keeps the position on screen', async ({
  app,
  page,
}) => {
  await fall(app, { emergencyNumber: '140' });
  expect(await dialled(page)).toEqual([]);
  await app.tap('alert.call');
  expect(await dialled(page)).toEqual(['tel:140']);
  await expect(app.text(/^140$/)).toBeVisible();
  await expect(app.byId('position')).toContainText(POSITION);
  await app.tap('common.close');
  await expectStoredFall(app, 'Chose to call');
});

test('unanswered, it shows the position to a passer-by, dials nothing, and outlives a kill', async ({
  app,
  page,
}) => {
  await fall(app);
  await expect(page.getByRole('timer')).toHaveText(/^(30|2\d)$/);
  await expect(app.byId('position')).toContainText(POSITION, { timeout: 45_000 });
  for (const lng of ['en', 'de', 'fr', 'it']) {
    await expect(app.text(app.t('alert.passerBy', { lng, number: '112' }))).toBeVisible();
  }
  expect(await dialled(page)).toEqual([]);

  await page.reload();
  await expect(app.byId('position')).toContainText(POSITION);
  await expect(app.button('alert.call')).toBeVisible();
  await app.tap('alert.ok');
  await expectStoredFall(app, "I'm OK");
});

test('the test alert cannot dial and stores nothing', async ({ app, page }) => {
  await app.open();
  const before = await app.storedKeys();
  await app.tab('Settings');
  await app.tap('settings.testAlert');
  await expect(page.getByRole('alertdialog', { name: 'Test alert' })).toBeVisible();
  await app.tap('alert.call');
  await expect(app.text('A test never dials')).toBeVisible();
  expect(await dialled(page)).toEqual([]);
  await app.tap('common.close');
  await expect(app.heading('tabs.Settings')).toBeVisible();
  await expect(app.button('live.status.watching')).toBeHidden();
  expect((await app.storedKeys()).sort()).toEqual(before.sort());
});

test('Fall detection only alerts over any screen, and keeps the fall on an uncounted run', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('home.watchOnly');
  await app.tap('common.back');
  await app.tab('History');
  await app.tap('simulator.injectFall');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await app.tap('alert.ok');
  await expect(app.byId('run-row')).toContainText('Not counted · 1 fall');
  await app.tab('Home');
  await expect(app.figure('home.runsToday')).toContainText('0/3');
});

test('the emergency number is taken as people type it, and nothing else is', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('Settings');
  await expect(app.button('screens.EmergencyNumber')).toContainText('112');
  await app.tap('screens.EmergencyNumber');
  await page.getByRole('textbox').fill('call mum');
  await app.tap('common.save');
  await expect(app.text('That is not one phone number')).toBeVisible();
  await page.getByRole('textbox').fill('+43 (512) 555 0100');
  await app.tap('common.save');
  await expect(app.button('screens.EmergencyNumber')).toContainText('+435125550100');
  await app.tap('screens.EmergencyNumber');
  await app.pick('Rega');
  await expect(app.button('screens.EmergencyNumber')).toContainText('1414');
});

test('a screen that fails to render leaves the recording and the alert running', async ({
  app,
  page,
}) => {
  await app.open();
  await app.play('steadySpeed', 4);
  await app.start();
  // Every figure on screen goes through it, and nothing in the recorder does.
  await page.evaluate(() => {
    const { prototype } = Intl.NumberFormat;
    const format = Object.getOwnPropertyDescriptor(prototype, 'format');
    Object.defineProperty(prototype, 'format', { get: () => null });
    window.mend = () => void Object.defineProperty(prototype, 'format', format);
  });
  await expect(app.text('This screen ran into a problem')).toBeVisible();
  await page.evaluate(() => window.mend());
  await app.tap('simulator.injectFall');
  await app.tap('alert.ok');
  await app.tap('errors.backHome');
  await app.tap('home.backToRun');
  await app.elapsed(5);
});
