import { requireOptionalNativeModule } from 'expo';

const otherAudio = requireOptionalNativeModule<{ isPlaying(): Promise<boolean> }>('OtherAudio');

/** Asks the system's audio service, which needs no permission. False in Expo Go. */
export async function isMusicPlaying(): Promise<boolean> {
  return otherAudio?.isPlaying() ?? false;
}
