// Stands in for every platform module that the phone adapters import. The adapters themselves are real.
import { createMemoryStore } from '~/lib/storage/memoryStore';
import { FakeOutputs } from './fakeOutputs';
import { FakePhone, type PhoneOptions } from './fakePhone';

const refuse = (reason: string) => Promise.reject(new Error(reason));

function listen(phone: FakePhone, name: string, listener: never) {
  phone.listeners.set(name, listener);
  return { remove: () => void phone.listeners.delete(name) };
}

function expoLocation(phone: FakePhone) {
  const detail = () => {
    const precise = phone.permission === 'precise';
    if (phone.os === 'ios') return { ios: { accuracy: precise ? 'full' : 'reduced' } };
    return { android: { accuracy: precise ? 'fine' : 'coarse' } };
  };
  const permission = async () => ({ granted: phone.permission !== 'denied', ...detail() });
  return {
    Accuracy: { Balanced: 'balanced', BestForNavigation: 'best' },
    ActivityType: { Fitness: 'fitness' },
    hasServicesEnabledAsync: async () => phone.locationServices,
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    async startLocationUpdatesAsync(_: string, options: Record<string, unknown>) {
      if (phone.expoGo || phone.permission === 'denied') return refuse('Not allowed');
      const unseen = phone.locked || !options.foregroundService;
      if (phone.os === 'android' && unseen) return refuse('Not from the background');
      phone.locationOptions = options;
    },
    async stopLocationUpdatesAsync() {
      if (phone.expoGo || !phone.locationOptions) return refuse('No such task');
      phone.locationOptions = null;
    },
    async watchPositionAsync(options: Record<string, unknown>, listener: never) {
      phone.locationOptions = options;
      listen(phone, 'watch', listener);
      return { remove: () => void (phone.locationOptions = null) };
    },
  };
}

function expoSensors(phone: FakePhone) {
  const sensor = (stream: string) => ({
    isAvailableAsync: async () => stream !== 'baro' || phone.hasBarometer,
    setUpdateInterval() {},
    addListener: (listener: never) => listen(phone, stream, listener),
  });
  const permission = async () => ({
    granted: phone.motionAllowed,
    status: phone.motionAllowed ? 'granted' : 'denied',
  });
  return {
    Accelerometer: sensor('accel'),
    Gyroscope: sensor('gyro'),
    Barometer: sensor('baro'),
    DeviceMotion: { getPermissionsAsync: permission, requestPermissionsAsync: permission },
  };
}

function lockedRecording(phone: FakePhone, outputs: FakeOutputs) {
  return {
    ...outputs.nativeAudio(),
    sensors: async () => ({ accelRange: 78.4532, gyroscope: true, barometer: phone.hasBarometer }),
    startSensors: async () => void (phone.sensorsOn = true),
    stopSensors: async () => void (phone.sensorsOn = false),
    addListener: (name: string, listener: never) => listen(phone, name, listener),
    async startService() {
      if (phone.locked) return refuse('Not from the background');
      phone.serviceOn = true;
    },
    stopService: async () => void (phone.serviceOn = false),
  };
}

function reactNative(phone: FakePhone, outputs: FakeOutputs) {
  return {
    Platform: { OS: phone.os },
    AppState: {
      addEventListener: (name: string, listener: never) => listen(phone, name, listener),
    },
    Vibration: { vibrate: (ms: number) => outputs.vibrations.push(ms) },
    Linking: {
      // This phone has no telephony, and its speech engine no installer of its own.
      openURL: () => refuse('Unable to open URL'),
      async sendIntent(action: string) {
        if (!action.endsWith('TTS_SETTINGS')) return refuse('Could not launch intent');
        outputs.intents.push(action);
      },
    },
  };
}

/** Starts a fresh app on a fresh phone. `require` the adapters afterwards. */
export function boot(options: PhoneOptions, nativeModules: Record<string, object> = {}) {
  const phone = new FakePhone(options);
  const outputs = new FakeOutputs();
  const native: Record<string, object> = { ...nativeModules };
  if (phone.os === 'android' && !phone.expoGo) {
    native.LockedRecording = lockedRecording(phone, outputs);
  }
  const disk = createMemoryStore();
  const modules = {
    'react-native': reactNative(phone, outputs),
    expo: {
      isRunningInExpoGo: () => phone.expoGo,
      requireOptionalNativeModule: (name: string) => native[name] ?? null,
    },
    'expo-audio': outputs.expoAudio(),
    'expo-keep-awake': {
      activateKeepAwakeAsync: async () => void (phone.screenKeptOn = true),
      deactivateKeepAwake: async () => void (phone.screenKeptOn = false),
    },
    'expo-location': expoLocation(phone),
    'expo-notifications': outputs.expoNotifications(hear => listen(phone, 'response', hear)),
    'expo-sensors': expoSensors(phone),
    'expo-speech': outputs.expoSpeech(),
    'expo-task-manager': { defineTask: (_: string, task: never) => listen(phone, 'task', task) },
    '@react-native-async-storage/async-storage': {
      ...disk,
      setItem: (key: string, value: string) =>
        phone.diskFull ? refuse('database or disk is full') : disk.setItem(key, value),
    },
    '~/lib/device/tones': { TONES: ['alarm0.wav', 'alarm1.wav', 'alarm2.wav'] },
    '~/lib/i18n': { i18n: { t: (key: string) => key } },
  };
  jest.resetModules();
  for (const [name, exports] of Object.entries(modules)) jest.doMock(name, () => exports);

  jest.useFakeTimers({ doNotFake: ['Date', 'performance', 'nextTick', 'setImmediate'] });
  // Assigned, as a spy would keep a record of millions of calls.
  Date.now = () => phone.t + phone.wallErrorMs;
  Object.defineProperty(performance, 'now', { value: () => phone.steadyMs, configurable: true });
  return { phone, outputs };
}
