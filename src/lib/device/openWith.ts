import { Linking } from 'react-native';

import type { PickedFile } from '~/lib/ports/files';
import { attempt } from './attempt';
import { incoming, isInHand, isInInbox } from './incoming';
import { onVisibility } from './visibility';

/** The last part of the address. A mail app may give only a number. */
function nameIn(url: string): string {
  const last = url
    .split(/[?#]/)[0]!
    .split(/\/|%2F|%3A/i)
    .pop()!;
  try {
    return decodeURIComponent(last);
  } catch {
    return last;
  }
}

/** Hears of each file that is opened with the app. Resolves once it has told of the one that launched it. */
export async function onOpened(listener: (file: PickedFile) => void): Promise<void> {
  const seen = new Set<string>();
  function take(url: string): void {
    seen.add(url);
    // Any other `file:` address could be the app's own data, which an import would then discard.
    const isFile = url.startsWith('content:') || isInInbox(url);
    if (isFile && !isInHand(url)) listener(incoming(url, nameIn(url)));
  }
  async function takeInitial(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url && !seen.has(url)) take(url);
  }

  Linking.addEventListener('url', ({ url }) => take(url));
  // Android sends no event when it makes a new screen for a process that was still alive.
  onVisibility(visible => visible && void attempt(takeInitial));
  await attempt(takeInitial);
}
