import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/app';
import { eveningTour, skiWinter } from './support/eveningTour';
import { skiWeek, tour } from './support/tour';

const PHONES = [
  { language: 'de', width: 320, height: 616, colorScheme: 'light', textScale: 1.5 },
  { language: 'de', width: 320, height: 616, colorScheme: 'dark', textScale: 1 },
  { language: 'fr', width: 320, height: 616, colorScheme: 'light', textScale: 1 },
  { language: 'it', width: 430, height: 932, colorScheme: 'dark', textScale: 1.5 },
  { language: 'en', width: 430, height: 932, colorScheme: 'light', textScale: 1 },
];
const EVENING_PHONES = ['en', 'de', 'fr', 'it'].flatMap(language =>
  ['light', 'dark'].map(colorScheme => ({
    language,
    width: 360,
    height: 690,
    colorScheme,
    textScale: 1.5,
  })),
);

/** Runs in the page. Lists small controls, and text that is cut off, split mid-word or not a number. */
function flaws() {
  const shown = element => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const found = [];
  for (const control of document.querySelectorAll(
    '[role=button],[role=radio],[role=tab],[role=checkbox],input',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (shown(control) && Math.min(width, height) < 47.5)
      found.push(`small: ${control.ariaLabel ?? control.textContent}`);
  }
  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (!shown(node.parentElement)) continue;
    if (/NaN|undefined|Infinity|\{\{/.test(node.data)) found.push(`broken: ${node.data}`);
    const frame = (node.parentElement.closest('svg') ?? document.body).getBoundingClientRect();
    for (const word of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const boxes = [...range.getClientRects()];
      if (new Set(boxes.map(box => box.top)).size > 1) found.push(`split: ${word[0]}`);
      if (boxes.some(box => box.left < frame.left || box.right > frame.right))
        found.push(`cut off: ${word[0]}`);
    }
  }
  return found;
}

async function inspect(page, folder, name) {
  await page.screenshot({ path: `test-results/screens/${folder}/${name}.png` });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft([...serious, ...(await page.evaluate(flaws))], name).toEqual([]);
}

function onEach(phones, title, go) {
  for (const { language, width, height, colorScheme, textScale } of phones) {
    const phone = `${language}-${width}-${colorScheme}-${textScale}`;
    test.describe(phone, () => {
      test.use({ viewport: { width, height }, colorScheme });
      test(`${title} fit, and axe finds nothing serious`, async ({ app, page }) => {
        test.slow();
        await go(app, { language, textScale }, name => inspect(page, phone, name));
      });
    });
  }
}

onEach(PHONES, 'the screens of a ski day', async (app, settings, visit) => {
  await app.open({ settings: { ...settings, onboarded: false }, stored: await skiWeek() });
  await tour(app, visit);
});

onEach(EVENING_PHONES, 'the screens of the evening', async (app, settings, visit) => {
  // Pro has more subscores to show, and the free tier a button in their place.
  const proUnlocked = ['de', 'fr'].includes(settings.language);
  await app.open({ settings: { ...settings, proUnlocked }, stored: await skiWinter() });
  await eveningTour(app, visit);
});
