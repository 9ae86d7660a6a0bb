import { Linking } from 'react-native';

import { attempt } from './attempt';

/** Opens the dialler, where the user confirms. `canOpenURL` can say no when this would work. */
export function dial(number: string): Promise<boolean> {
  return attempt(() => Linking.openURL(`tel:${number}`));
}
