// Stands in for every platform module that the phone adapters import. The adapters themselves are real.
import { createMemoryStore } from '~/lib/storage/memoryStore';
import { FakeNotifications } from './fakeNotifications';
import { FakeOutputs } from './fakeOutputs';
import { FakePhone, type PhoneOptions } from './fakePhone';

const refuse = (reason: string) => Promise.reject(new Error(reason));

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
      const subscription = phone.listen('watch', listener);
      return { remove: () => (subscription.remove(), void (phone.locationOptions = null)) };
    },
  };
}

function expoSensors(phone: FakePhone) {
  const sensor = (stream: string) => ({
    isAvailableAsync: async () => stream !== 'baro' || phone.hasBarometer,
    setUpdateInterval() {},
    addListener(listener: never) {
      phone.motionSwitchedOn();
      return phone.listen(stream, listener);
    },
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

function lockedRecording(phone: FakePhone, outputs: FakeOutputs, notifications: FakeNotifications) {
  return {
    ...outputs.nativeAudio(),
    ...notifications.nativeFall(),
    sensors: async () => ({ accelRange: 78.4532, gyroscope: true, barometer: phone.hasBarometer }),
    async startSensors() {
      phone.sensorsOn = true;
      phone.motionSwitchedOn();
    },
    stopSensors: async () => void (phone.sensorsOn = false),
    addListener: (name: string, listener: never) => phone.listen(name, listener),
    async startService(_title: string, _body: string, locates: boolean) {
      if (phone.locked) return refuse('Not from the background');
      if (locates && phone.permission === 'denied') return refuse('Not allowed');
      Object.assign(phone, { serviceOn: true, serviceLocates: locates });
    },
    stopService: async () => void (phone.serviceOn = phone.serviceLocates = false),
    async startLocation() {
      if (phone.permission === 'denied') return refuse('Not allowed');
      phone.receiverOn = true;
    },
    stopLocation: async () => void (phone.receiverOn = false),
  };
}

function reactNative(phone: FakePhone, outputs: FakeOutputs) {
  return {
    Platform: { OS: phone.os },
    AppState: {
      get currentState() {
        return phone.locked ? 'background' : 'active';
      },
      addEventListener: (name: string, listener: never) => phone.listen(name, listener),
    },
    Vibration: { vibrate: (ms: number) => outputs.vibrations.push(ms) },
    Linking: {
      // This phone has no telephony, and its speech engine no installer of its own.
      openURL: (url: string) => (outputs.opened.push(url), refuse('Unable to open URL')),
      async sendIntent(action: string) {
        if (!action.endsWith('TTS_SETTINGS')) return refuse('Could not launch intent');
        outputs.intents.push(action);
      },
    },
  };
}

function asyncStorage(phone: FakePhone, values: Map<string, string>) {
  const disk = createMemoryStore(values);
  const full = () => refuse('database or disk is full');
  return {
    ...disk,
    setItem(key: string, value: string) {
      phone.beforeWrite();
      return phone.diskFull ? full() : disk.setItem(key, value);
    },
    // Android removes the keys in one statement. iOS takes them in turn, and then needs room for its manifest.
    async multiRemove(keys: string[]) {
      const ios = phone.os === 'ios';
      if (!ios && keys.length > 999) return refuse('too many SQL variables');
      let failed = false;
      for (const batch of ios ? keys.map(key => [key]) : [keys]) {
        if (!batch.some(key => values.has(key))) continue;
        phone.beforeWrite();
        await disk.multiRemove(batch);
        failed ||= ios && phone.diskFull;
      }
      if (failed) return full();
    },
  };
}

/** Starts a fresh app on a fresh phone. `require` the adapters afterwards. */
export function boot(options: PhoneOptions, nativeModules: Record<string, object> = {}) {
  const phone = new FakePhone(options);
  const device = {
    phone,
    outputs: new FakeOutputs(),
    notifications: new FakeNotifications(phone),
    values: new Map<string, string>(),
  };
  return reboot(device, nativeModules);
}

interface Device {
  phone: FakePhone;
  outputs: FakeOutputs;
  notifications: FakeNotifications;
  /** What is stored. */
  values: Map<string, string>;
}

/** Starts the app anew on a phone that has been used. */
export function reboot(
  { phone, outputs, notifications, values }: Device,
  nativeModules: Record<string, object> = {},
): Device {
  phone.open();
  const native: Record<string, object> = { ...nativeModules };
  if (phone.os === 'android' && !phone.expoGo) {
    native.LockedRecording = lockedRecording(phone, outputs, notifications);
  } else if (!phone.expoGo) {
    native.SystemAlarm = { ...notifications.nativeAlarms(), mediaVolume: outputs.readMediaVolume };
  }
  const modules = {
    'react-native': reactNative(phone, outputs),
    expo: {
      isRunningInExpoGo: () => phone.expoGo,
      requireOptionalNativeModule: (name: string) => native[name] ?? null,
    },
    'expo-audio': outputs.expoAudio(),
    'expo-battery': {
      BatteryState: { CHARGING: 'charging' },
      getBatteryLevelAsync: async () => phone.battery,
      getBatteryStateAsync: async () => (phone.charging ? 'charging' : 'unplugged'),
      isLowPowerModeEnabledAsync: async () => phone.batterySaver,
    },
    'expo-keep-awake': {
      activateKeepAwakeAsync: async () => void (phone.screenKeptOn = true),
      deactivateKeepAwake: async () => void (phone.screenKeptOn = false),
    },
    'expo-location': expoLocation(phone),
    'expo-notifications': notifications.expoNotifications(),
    'expo-sensors': expoSensors(phone),
    'expo-speech': outputs.expoSpeech(),
    'expo-task-manager': { defineTask: (_: string, task: never) => phone.listen('task', task) },
    '@react-native-async-storage/async-storage': asyncStorage(phone, values),
    '~/lib/device/openWith': { onOpened: (listener: never) => phone.listen('opened', listener) },
    '~/lib/device/tones': { TONES: ['alarm0.wav', 'alarm1.wav', 'alarm2.wav'], CHIME: 'chime.wav' },
    '~/lib/i18n': { i18n: { t: (key: string) => key } },
  };
  jest.resetModules();
  for (const [name, exports] of Object.entries(modules)) jest.doMock(name, () => exports);

  jest.useFakeTimers({ doNotFake: ['Date', 'performance', 'nextTick', 'setImmediate'] });
  // Assigned, as a spy would keep a record of millions of calls.
  Date.now = () => phone.t + phone.wallErrorMs;
  Object.defineProperty(performance, 'now', { value: () => phone.steadyMs, configurable: true });
  return { phone, outputs, notifications, values };
}
