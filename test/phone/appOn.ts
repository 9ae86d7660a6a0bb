// The app's own wiring over the real adapters, with no screen, on a fake phone whose timers never fire.
import { simulate } from '~/sim/simulate';
import { boot, reboot } from './boot';

export const PLATFORMS = ['ios', 'android'];

/** These keep no state and reach no device, so launches share them. That makes a launch far quicker. */
const SHARED = [
  '~/formats/errors',
  '~/lib/assemble',
  '~/lib/coaching/coaching',
  '~/lib/diagnosis/traceKeeper',
  '~/lib/settingsFile',
  '~/lib/storage/archive',
  '~/lib/storage/errors',
  '~/lib/transfer/transfer',
  '~/util/geoid',
  'i18next',
  'intl-pluralrules',
  'valibot',
].map(name => [name, jest.requireActual(name)]);

/** A trace file on a disk that can fill. */
function memoryTraceFile(phone) {
  const self = {
    name: null,
    chunks: [],
    describe: () =>
      self.chunks.length > 0 ? { name: self.name, bytes: self.bytes().length } : null,
    begin: name => Object.assign(self, { name, chunks: [] }),
    append(bytes) {
      if (phone.diskFull) throw new Error('Storage is short');
      self.chunks.push(bytes);
    },
    remove: () => (self.chunks = []),
    bytes: () => new Uint8Array(Buffer.concat(self.chunks)),
  };
  return self;
}

async function launchOn(device, traceFile) {
  const { phone, outputs } = device;
  for (const [name, exports] of SHARED) jest.doMock(name, () => exports);
  jest.dontMock('~/lib/i18n');
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));
  jest.doMock('~/lib/device/files', () => ({ files: { clearTemporary() {} } }));
  jest.doMock('~/lib/device/traceFile', () => ({ traceFile }));
  const services = jest.requireActual('~/services');
  await services.launch();
  await phone.settle();
  const store = name => jest.requireActual(`~/store/${name}`);
  return {
    ...device,
    ...services,
    ...store('settings'),
    ...store('live'),
    ...store('notice'),
    ...store('coaching'),
    ...store('diagnosis'),
    ...store('runs'),
    traceFile,
    t: jest.requireActual('~/lib/i18n').i18n.t,
    live: store('live').useLiveStore.getState,
    said: () => outputs.spoken.map(({ text }) => text),
    /** Lives through acts from now on, at rates that keep the tests quick. */
    act: (acts, script = {}) =>
      phone.play(simulate({ startT: phone.t, acts, rates: { accel: 50, gyro: 25 }, ...script })),
    relaunch() {
      phone.kill();
      return launchOn(reboot(device), traceFile);
    },
  };
}

/** In German, the one language that the fake phone has a voice for. `prepare` comes before the launch. */
export function appOn(os, prepare = _device => {}) {
  const device = boot({ os });
  prepare(device);
  return launchOn(device, memoryTraceFile(device.phone));
}

export async function lockedApp(os, settings = {}, plan = { facility: null, sessionId: null }) {
  const app = await appOn(os);
  app.changeSettings(settings);
  await app.recorder.start(plan);
  await app.phone.setLocked(true);
  return app;
}
