import * as fc from 'fast-check';

import { createMemoryStore } from '~/lib/storage/memoryStore';
import { defaultSettings } from './settings';
import { SettingsFile } from './settingsFile';

const [PLAIN, CHECKED] = ['ski/settings', 'ski/settings.checked'];
const DEFAULTS = defaultSettings({ languageCode: 'de', imperial: false });
const CHOSEN = { proUnlocked: true, emergencyNumber: '1414', onboarded: true };
const asFirstRelease = state => JSON.stringify({ state, version: 1 });

function phone(values = new Map()) {
  const memory = createMemoryStore(values);
  const self = { values, failsToRead: () => false };
  const store = {
    ...memory,
    getItem: key =>
      self.failsToRead(key) ? Promise.reject(new Error('I/O')) : memory.getItem(key),
  };
  async function launch() {
    const file = new SettingsFile(store, () => DEFAULTS);
    return { file, whole: await file.load(), settings: file.settings };
  }
  return Object.assign(self, { launch });
}

async function used() {
  const p = phone();
  await (await p.launch()).file.save(CHOSEN);
  return p;
}

test('the language comes from the device, or else is English', () => {
  expect(DEFAULTS).toMatchObject({ language: 'de', units: 'metric', emergencyNumber: '112' });
  expect(defaultSettings({ languageCode: 'nb', imperial: true })).toMatchObject({
    language: 'en',
    units: 'imperial',
  });
});

test('a first launch has the defaults, and writes nothing', async () => {
  const p = phone();
  expect(await p.launch()).toMatchObject({ whole: true, settings: DEFAULTS });
  expect(p.values.size).toBe(0);
});

test('release 1.0’s settings are read, and have a second copy from then on', async () => {
  const p = phone(new Map([[PLAIN, asFirstRelease(CHOSEN)]]));
  expect(await p.launch()).toMatchObject({ whole: true, settings: CHOSEN });
  p.values.set(PLAIN, '{"state":{"proUnl');
  expect(await p.launch()).toMatchObject({ whole: true, settings: CHOSEN });
});

test('whatever becomes of one copy, nothing is lost, and it is mended', () => {
  const cut = fc.nat(200).map(at => text => text.slice(0, at));
  const flip = fc.constant(text => text.replace('1414', '1413'));
  const junk = fc.json().map(json => () => json);
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(PLAIN, CHECKED),
      fc.oneof(cut, flip, junk),
      async (key, spoil) => {
        const p = await used();
        const before = new Map(p.values);
        p.values.set(key, spoil(p.values.get(key)));
        expect(await p.launch()).toMatchObject({
          whole: true,
          settings: { ...DEFAULTS, ...CHOSEN },
        });
        expect(p.values).toEqual(before);
      },
    ),
  );
});

test('one failed read of the only copy costs nothing', async () => {
  const p = phone(new Map([[PLAIN, asFirstRelease(CHOSEN)]]));
  let reads = 0;
  p.failsToRead = () => reads++ === 0;
  expect(await p.launch()).toMatchObject({ whole: true, settings: CHOSEN });
});

test('while nothing can be read it says so, and a change then makes no default final', async () => {
  const p = await used();
  p.failsToRead = () => true;
  const { file, whole, settings } = await p.launch();
  expect({ whole, settings }).toEqual({ whole: false, settings: DEFAULTS });
  await file.save({ language: 'it' });
  p.failsToRead = () => false;
  expect(await p.launch()).toMatchObject({ whole: true, settings: { ...CHOSEN, language: 'it' } });
});

test('what could not be read at launch comes back with the next change', async () => {
  const p = await used();
  p.failsToRead = () => true;
  const { file } = await p.launch();
  p.failsToRead = () => false;
  await file.save({ units: 'imperial' });
  expect(file.settings).toMatchObject({ ...CHOSEN, units: 'imperial' });
});

test('one damaged setting of the only copy costs that one, and is reported until the skier has chosen', async () => {
  const p = phone(new Map([[PLAIN, asFirstRelease({ ...CHOSEN, emergencyNumber: 1414 })]]));
  const { file, ...first } = await p.launch();
  expect(first).toMatchObject({ whole: false, settings: { ...CHOSEN, emergencyNumber: '112' } });
  await file.save({ emergencyNumber: '140' });
  expect(await p.launch()).toMatchObject({
    whole: true,
    settings: { ...CHOSEN, emergencyNumber: '140' },
  });
});
