import { expectWholeLockedDay } from './lockedDay';

test('on Android, a locked eight-hour day with a fall in it ends whole', () =>
  expectWholeLockedDay('android'));
