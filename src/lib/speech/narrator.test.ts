import { Narrator } from './narrator';

const voice = (id, language, offline = true) => ({ id, language, offline });
const VOICES = [voice('english', 'en-GB'), voice('italian', 'it_IT')];

function rig(installed = VOICES) {
  const r = { installed, now: 0, log: [], ends: [] };
  const speaker = {
    voices: async () => r.installed,
    speak(text, { id }, onDone) {
      r.log.push(`${id}: ${text}`);
      r.ends.push(onDone);
    },
    stop: () => r.log.push('stop'),
  };
  return Object.assign(r, { narrator: new Narrator(speaker, () => r.now) });
}

async function speaking() {
  const r = rig();
  await r.narrator.useLanguage('en');
  r.narrator.say('one');
  return r;
}

describe('the voice', () => {
  const network = voice('de-de-x-nfh-network', 'de-DE', null);
  const unknown = voice('de-DE-language', 'de-DE', null);
  const robot = voice('com.apple.eloquence.de-DE.Grandpa', 'de-DE');

  test.each([
    ['of any region', [voice('a', 'DE_at')], 'a'],
    ['known to be offline', [voice('a', 'de', false), unknown, voice('b', 'de')], 'b'],
    ['named as local', [network, unknown, voice('nfh-local', 'de', null)], 'nfh-local'],
    ['plain before robotic', [robot, voice('a', 'de')], 'a'],
    ['robotic rather than none', [network, robot], robot.id],
  ])('is one %s', async (_, voices, id) => {
    const r = rig([...VOICES, ...voices]);
    expect(await r.narrator.useLanguage('de')).toBe(true);
    r.narrator.say('Hallo');
    expect(r.log).toEqual([`${id}: Hallo`]);
  });

  test.each([
    ['a network one', [network, voice('a-local', 'de-DE', false)]],
    ["another language's", [voice('a', 'den'), voice('b', 'fr-DE')]],
  ])('is never %s', async (_, voices) => {
    const r = rig([...VOICES, ...voices]);
    await r.narrator.useLanguage('en');
    expect(await r.narrator.useLanguage('de')).toBe(false);
    r.narrator.say('Hallo', { urgent: true });
    expect(r.log).toEqual([]);
  });

  test('is found once it has been installed', async () => {
    const r = rig([]);
    expect(await r.narrator.useLanguage('it')).toBe(false);
    r.installed = VOICES;
    expect(await r.narrator.useLanguage('it')).toBe(true);
  });

  test('switches at once, and cuts the old language short', async () => {
    const { narrator, log } = await speaking();
    void narrator.useLanguage('it');
    narrator.say('due');
    expect(log).toEqual(['english: one', 'stop', 'italian: due']);
  });
});

describe('while something plays', () => {
  test('a tip is dropped, and the next after its end is spoken', async () => {
    const { narrator, log, ends } = await speaking();
    narrator.say('two');
    ends[0]();
    narrator.say('three');
    expect(log).toEqual(['english: one', 'english: three']);
  });

  test('an urgent notice interrupts, and the late end of the tip does not free it', async () => {
    const { narrator, log, ends } = await speaking();
    narrator.say('two', { urgent: true });
    ends[0]();
    narrator.say('three');
    expect(log).toEqual(['english: one', 'stop', 'english: two']);
  });

  test('a second notice does not cost the first', async () => {
    const { narrator, log, ends } = await speaking();
    narrator.say('Two.', { urgent: true });
    narrator.say('Three.', { urgent: true });
    ends[2]();
    narrator.say('Four.', { urgent: true });
    expect(log.slice(-2)).toEqual(['english: Two. Three.', 'english: Four.']);
  });

  test('silence is immediate', async () => {
    const { narrator, log } = await speaking();
    narrator.silence();
    expect(log.at(-1)).toBe('stop');
  });

  test.each([4000, -1])('an end that is never reported blocks nothing at %d ms', async now => {
    const r = await speaking();
    r.now = now;
    r.narrator.say('two');
    expect(r.log).toEqual(['english: one', 'stop', 'english: two']);
  });
});
