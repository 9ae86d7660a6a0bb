import { requireOptionalNativeModule } from 'expo';

import type { FallAction } from '~/lib/ports/notifier';
import type { Voice } from '~/lib/ports/speaker';
import type { PlatformFix } from './fixes';

/** The Android module in modules/locked-recording. */
interface LockedRecording {
  /** The accelerometer's range is in m/s², and `null` when there is none. */
  sensors(): Promise<{ accelRange: number | null; gyroscope: boolean; barometer: boolean }>;
  /** Sends `batch` ten times a second, also when it is empty, in the layout of sampleBatch.ts. */
  startSensors(): Promise<void>;
  stopSensors(): Promise<void>;
  addListener(name: 'batch', listener: (event: { rows: number[] }) => void): { remove(): void };
  /**
   * Rejects while the app is in the background. Only with `locates`, which needs the permission, do
   * fixes go on there. Called again, it changes the running service.
   */
  startService(title: string, body: string, locates: boolean): Promise<void>;
  stopService(): Promise<void>;
  startLocation(): Promise<void>;
  stopLocation(): Promise<void>;
  addListener(name: 'fix', listener: (fix: PlatformFix) => void): { remove(): void };
  /** Until it is dismissed, the app also shows over the lock screen. */
  showFall(channel: string, title: string, body: string, ok: string, call: string): Promise<void>;
  dismissFall(): Promise<void>;
  /** The last press of a button, once. It is kept while the app does not run. */
  takeFallButton(): Promise<FallAction | null>;
  /** There is a press to take. */
  addListener(name: 'fallButton', listener: () => void): unknown;
  beginAlarm(): Promise<void>;
  playTone(file: string): Promise<void>;
  vibrate(ms: number): Promise<void>;
  endAlarm(): Promise<void>;
  voices(): Promise<Voice[]>;
  /** Settles when the speech has ended, however it did. */
  speak(text: string, voiceId: string): Promise<void>;
  playChime(file: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

/** `null` on iOS and in Expo Go. */
export const lockedRecording = requireOptionalNativeModule<LockedRecording>('LockedRecording');
