import { requireOptionalNativeModule } from 'expo';

/** The iOS module in modules/system-alarm. Before iOS 26 only the volume is there. */
interface SystemAlarm {
  /** From 0 to 1. It is up to date only while the app's audio session is active. */
  mediaVolume(): Promise<number>;
  isRefused(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether alarms are allowed. */
  ask(): Promise<boolean>;
  /** The title shows on the lock screen. It rings even if the app has been ended by then. It never prompts. */
  ring(title: string, stop: string, inSeconds: number): Promise<void>;
  /** Ends every alarm of the app, rung or not, whichever launch set it. */
  silence(): Promise<void>;
}

/** `null` on Android and in Expo Go. */
export const systemAlarm = requireOptionalNativeModule<SystemAlarm>('SystemAlarm');
