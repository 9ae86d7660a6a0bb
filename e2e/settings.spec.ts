import { expect, NOON, test } from './support/app';
import { recorded, storageWith } from './support/data';

for (const [locale, language] of [
  ['fr-CH', 'fr'],
  ['nb-NO', 'en'],
]) {
  test.describe(`on a ${locale} phone`, () => {
    test.use({ locale });

    test(`first launch is in ${language}, leads to Home, and happens once`, async ({
      app,
      page,
    }) => {
      await app.open({ settings: null });
      app.language = language;
      await app.pick('mph');
      await app.tap('common.continue');
      await expect(app.text(app.t('permissions.fallLimits'))).toBeVisible();
      await app.tap('common.continue');
      await expect(app.button('home.start')).toBeVisible();
      await page.reload();
      await app.play('steadySpeed');
      await app.start();
      await expect(app.figure('live.speed')).toHaveAccessibleName(/: 22 mph$/);
    });
  });
}

test('with the music link on and a tempo typed, a run has a rhythm subscore', async ({
  app,
  page,
}) => {
  await app.open({ settings: { proUnlocked: true } });
  await app.tab('Settings');
  await page.getByRole('checkbox', { name: 'Music rhythm link' }).click();
  await app.tap('tempo.tap');
  await page.waitForTimeout(1700);
  await app.tap('tempo.again');
  await expect(app.text('Enter a number from 40 to 220')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue(/^[23]\d$/);
  await page.getByRole('textbox').fill('60');
  await app.tap('common.save');
  await app.tab('Home');
  await app.record();
  await expect(app.byId('subscore-rhythm')).toContainText(/^Rhythm\d+/);
});

test('text can be made larger', async ({ app }) => {
  await app.open();
  await app.tab('Settings');
  await expect(app.text('Text size')).toHaveCSS('font-size', '17px');
  await app.tap('settings.larger');
  await expect(app.text('Text size')).toHaveCSS('font-size', '19.55px');
});

test('Delete all data leaves nothing, even mid-run, and the purchase can be restored', async ({
  app,
}) => {
  await app.open({ stored: await storageWith([await recorded('fall', NOON)]) });
  await app.play('steadySpeed');
  await app.start();
  await app.tap('common.back');
  await app.tab('Settings');
  await app.tap('pro.get');
  await app.tap('pro.buy');
  await expect(app.text('Pro is unlocked')).toBeVisible();
  await app.tap('settings.deleteAll');
  await app.choose('Delete everything');
  await expect(app.heading('screens.Welcome')).toBeVisible();
  expect((await app.storedKeys()).filter(key => key.startsWith('ski/'))).toEqual([]);

  await app.tap('common.continue');
  await expect(app.heading('screens.Permissions')).toBeVisible();
  await app.tap('common.continue');
  await app.tab('Settings');
  await app.tap('pro.restore');
  await expect(app.text('Pro is unlocked')).toBeVisible();
});
