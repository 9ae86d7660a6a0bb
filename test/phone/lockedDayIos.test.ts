import { expectWholeLockedDay } from './lockedDay';

test('on iOS, a locked eight-hour day with a fall in it ends whole', () =>
  expectWholeLockedDay('ios'));
