import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { attempt } from './attempt';

type User = 'alarm' | 'speech' | 'chime' | 'volume';

const users = new Set<User>();
const inTurn = pLimit(1);

/** On Android, switching off would mute every later sound, and players duck music themselves. */
async function applyUsers(): Promise<void> {
  if (Platform.OS === 'ios') await attempt(() => setIsAudioActiveAsync(users.size > 0));
}

/**
 * The one owner of expo-audio's session. Switching it off pauses every player, so the end of a tip
 * must not do that under the alarm; left on, it keeps the skier's music quiet. No call rejects.
 */
export const audioSession = {
  hold(user: User): Promise<void> {
    users.add(user);
    return inTurn(async () => {
      await attempt(() =>
        setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          // A session that stops other audio cannot be started from the background.
          interruptionMode: 'duckOthers',
        }),
      );
      await applyUsers();
    });
  },
  release(user: User): void {
    if (users.delete(user)) void inTurn(applyUsers);
  },
};
