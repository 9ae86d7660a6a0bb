// Makes the README's pictures: `npm run screenshots`.
import { test } from './support/app';
import { eveningTour, skiWinter } from './support/eveningTour';
import { skiWeek, tour } from './support/tour';
import { installVoices } from './support/voices';

const keep = (page, names) => async name => {
  if (names.includes(name)) await page.screenshot({ path: `docs/screenshots/${name}.png` });
};

test.beforeEach(({ page }) => installVoices(page, ['en-GB']));

test('a ski day', async ({ app, page }) => {
  await app.open({ settings: { onboarded: false }, stored: await skiWeek() });
  await tour(app, keep(page, ['live', 'alert-unanswered']));
});

test('the evening', async ({ app, page }) => {
  await app.open({ stored: await skiWinter() });
  await eveningTour(app, keep(page, ['home', 'history', 'day', 'descent-trace', 'progress']));
});
