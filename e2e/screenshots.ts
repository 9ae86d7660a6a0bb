// Makes the README's pictures: `npm run screenshots`.
import { test } from './support/app';
import { skiWeek, tour } from './support/tour';
import { installVoices } from './support/voices';

const SHOWN = ['home', 'live', 'summary', 'summary-descents', 'alert-unanswered'];

test('screenshots', async ({ app, page }) => {
  await installVoices(page, ['en-GB']);
  await app.open({ settings: { onboarded: false }, stored: await skiWeek() });
  await tour(app, async name => {
    if (SHOWN.includes(name)) await page.screenshot({ path: `docs/screenshots/${name}.png` });
  });
});
