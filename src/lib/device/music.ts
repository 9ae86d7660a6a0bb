import { requireOptionalNativeModule } from 'expo';

/** The module in modules/other-audio. */
interface OtherAudio {
  isPlaying(): Promise<boolean>;
}

const otherAudio = requireOptionalNativeModule<OtherAudio>('OtherAudio');

/** Asks the system's audio service, which needs no permission. False in Expo Go. */
export async function isMusicPlaying(): Promise<boolean> {
  return otherAudio?.isPlaying() ?? false;
}
