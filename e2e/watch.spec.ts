import { sourceOf } from '../src/formats/content';
import { readTrace } from '../src/formats/readTrace';
import { expect, test } from './support/app';

test('"Fall detection only" is on again after a kill, and a fall alerts', async ({ app, page }) => {
  await app.open();
  await app.tap('home.watchOnly');
  await expect(app.text(app.t('live.fallWatch.on'))).toBeVisible();
  await page.reload();
  await expect(app.text(app.t('home.watchResumed'))).toBeVisible();
  await app.tap('simulator.injectFall');
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

test('a run from "Fall detection only" leads back to it', async ({ app }) => {
  await app.open();
  await app.tap('home.watchOnly');
  await app.tap('common.back');
  await app.record('carver', 30);
  await app.tap('live.status.watching');
  await app.hold('live.switchOff');
  await expect(app.button('live.status.watching')).toBeHidden();
});

test('the raw samples of the next run can be shared as a trace, and deleted', async ({
  app,
  page,
}) => {
  const optIn = page.getByRole('checkbox', { name: app.t('trace.keep') });
  await app.open();
  await app.tab('Settings');
  await optIn.click();
  await app.tab('Home');
  await app.record('carver', 30);
  await app.tap('common.back');
  await app.tab('Settings');
  await expect(optIn).not.toBeChecked();
  const kept = page.getByRole('button', { name: /^.?Trace file/ });
  await kept.click();
  const { name, bytes } = await app.download(() => app.choose(app.t('trace.share')));
  expect(name).toMatch(/^run-20270213-12\d\d\.trace\.jsonl\.gz$/);
  const { startT, endT } = await readTrace(sourceOf(bytes));
  expect(endT - startT).toBeGreaterThan(29_000);
  await kept.click();
  await app.choose(app.t('delete.action'));
  await expect(kept).toBeHidden();
});

test('two emergency numbers in one are refused', async ({ app, page }) => {
  await app.open();
  await app.tab('Settings');
  await app.tap('screens.EmergencyNumber');
  await page.getByRole('textbox').fill('112/140');
  await app.tap('common.save');
  await expect(app.text(app.t('emergency.invalid'))).toBeVisible();
  await page.getByRole('textbox').fill('+43 0512 123456');
  await app.tap('common.save');
  await expect(app.button('screens.EmergencyNumber')).toContainText('+43512123456');
});

test.describe('on a phone from the USA', () => {
  test.use({ locale: 'en-US' });

  test('first launch offers 911, with 112 chosen until then', async ({ app, page }) => {
    await app.open({ settings: null });
    await expect(page.getByRole('radio', { name: '112' })).toBeChecked();
    await app.pick('911');
    await app.tap('common.continue');
    await expect(app.heading('screens.Permissions')).toBeVisible();
    await app.tap('common.continue');
    await app.tab('Settings');
    await expect(app.button('screens.EmergencyNumber')).toContainText('911');
  });
});
