import { readFileSync } from 'node:fs';

import { expect, test as base } from '@playwright/test';

import { i18n } from '../../src/lib/i18n';

/** Noon in the tests' time zone, so that no test meets midnight by chance. */
export const NOON = Date.parse('2027-02-13T11:00:00Z');

/** The app as a user sees it: controls are found by their role and their text. */
class App {
  language = 'en';

  constructor(page) {
    this.page = page;
  }

  t = (key, values = {}) => i18n.t(key, { lng: this.language, ...values });
  button = key => this.page.getByRole('button', { name: this.t(key) }).last();
  text = text => this.page.getByText(text).filter({ visible: true });
  byId = id => this.page.getByTestId(id).filter({ visible: true });
  heading = key => this.page.getByRole('heading', { name: this.t(key), exact: true });
  figure = key => this.page.getByRole('group', { name: new RegExp(`^${this.t(key)}:`) });
  tap = key => this.button(key).click();
  tab = name => this.page.getByRole('tab', { name: this.t(`tabs.${name}`) }).click();
  pick = name => this.page.getByRole('radio', { name }).click();
  storedKeys = () => this.page.evaluate(() => Object.keys(localStorage));

  /**
   * `stored` is what the app's storage holds at first launch. `settings: null` is a fresh install.
   * A `roomy` storage has no quota, and does not outlast the page.
   */
  async open({ settings = {}, stored = {}, time = NOON, roomy = false } = {}) {
    this.language = settings?.language ?? 'en';
    const state =
      settings &&
      JSON.stringify({ state: { onboarded: true, units: 'metric', ...settings }, version: 1 });
    await this.page.clock.setSystemTime(time);
    await this.page.addInitScript(
      ([items, inMemory]) => {
        if (window !== window.top || sessionStorage.seeded) return;
        sessionStorage.seeded = true;
        if (!inMemory) return void Object.assign(localStorage, items);
        const values = new Map(Object.entries(items));
        const storage = {
          getItem: key => values.get(key) ?? null,
          setItem: (key, value) => values.set(key, value),
          removeItem: key => values.delete(key),
          key: index => [...values.keys()][index],
          get length() {
            return values.size;
          },
        };
        Object.defineProperty(window, 'localStorage', { value: storage });
      },
      [{ ...stored, ...(state && { 'ski/settings': state }) }, roomy],
    );
    await this.page.goto('/');
    await expect(this.byId('simulator')).toBeVisible();
  }

  /** Presses buttons of the simulator's panel, by their text. */
  async simulate(...labels) {
    const panel = this.byId('simulator');
    await panel.getByRole('button', { expanded: false }).first().click();
    for (const name of labels) await panel.getByRole('button', { name, exact: true }).click();
    await panel.getByRole('button', { expanded: true }).click();
  }

  play = (scenario, rate = 20) =>
    this.simulate(this.t(`simulator.scenario.${scenario}`), `${rate}×`);

  async start() {
    await this.tap('home.start');
    await expect(this.heading('screens.Live')).toBeVisible();
  }

  /** The texts of a list's rows from top to bottom. A list that reuses rows shuffles their elements. */
  rows = id =>
    this.byId(id).evaluateAll(all =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(row => row.textContent),
    );

  /** Unfolds every day in History to its runs. */
  async unfold() {
    await expect(this.byId('day-row').first()).toBeVisible();
    const folded = this.byId('day-toggle').and(this.page.locator('[aria-expanded=false]'));
    while ((await folded.count()) > 0) await folded.first().click();
  }

  /** Fingers that go down at `from`, and slide to `to`. Each is a list of [x, y] within `element`. */
  async slide(element, from, to) {
    await element.scrollIntoViewIfNeeded();
    const box = await element.boundingBox();
    const input = await this.page.context().newCDPSession(this.page);
    const touch = (type, share) =>
      input.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: (type === 'touchEnd' ? [] : from).map(([x, y], id) => ({
          id,
          x: box.x + x + (to[id][0] - x) * share,
          y: box.y + y + (to[id][1] - y) * share,
        })),
      });
    await touch('touchStart', 0);
    for (let step = 1; step <= 10; step++) await touch('touchMove', step / 10);
    await touch('touchEnd', 1);
  }

  async hold(key) {
    await this.button(key).hover();
    await this.page.mouse.down();
    await expect(this.button(key)).toBeHidden();
    await this.page.mouse.up();
  }

  stop = () => this.hold('live.stop');

  async elapsed(seconds) {
    const read = async () => {
      const parts = (await this.figure('run.time').innerText()).match(/\d+/g);
      return parts.reduce((sum, part) => sum * 60 + Number(part), 0);
    };
    await expect.poll(read, { timeout: 120_000, intervals: [100] }).toBeGreaterThanOrEqual(seconds);
  }

  /** From Home or a session, to the run's summary. */
  async record(scenario = 'carver', seconds = 80) {
    await this.play(scenario);
    await this.start();
    await this.elapsed(seconds);
    await this.stop();
    await expect(this.byId('stats')).toBeVisible();
  }

  /** Answers the action sheet, which ignores taps while it slides in. */
  async choose(name) {
    const option = this.page.getByRole('button', { name, exact: true }).last();
    await expect(option).toBeVisible();
    const hasArrived = node => !node.closest('[style*="opacity: 0"][style*=translateY]');
    await expect.poll(() => option.evaluate(hasArrived)).toBe(true);
    await expect(async () => {
      await option.click({ timeout: 1000 });
      await expect(option).toBeHidden({ timeout: 1500 });
    }).toPass();
  }

  async download(action) {
    const [file] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
  }

  async upload(action, name, content) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    await chooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  importFile = (name, content) => this.upload(() => this.tap('history.import'), name, content);
}

/** Every test fails on a request that leaves the app's origin, and on an uncaught error. */
export const test = base.extend({
  app: async ({ page, baseURL }, provide) => {
    const trouble = [];
    const own = url => url.startsWith(`${baseURL}/`) || /^(blob|data|tel):/.test(url);
    page.context().on('request', request => own(request.url()) || trouble.push(request.url()));
    page.on('websocket', socket => trouble.push(socket.url()));
    page.on('pageerror', error => trouble.push(error.stack));
    await provide(new App(page));
    expect(trouble).toEqual([]);
  },
});

export { expect };
