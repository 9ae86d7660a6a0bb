import { isOtherSport } from './sport';

test.each([
  [false, ['skiing', 'AlpineSki', 'Alpine Ski', 'BackcountrySki', 'resort_skiing_snowboarding_ws']],
  [false, ['Snowboarding', 'Ski run', 'Ski Alpin', 'Skifahren', 'Ski de randonnée', 'Sci alpino']],
  [true, ['Run', 'trail_running', 'Ride', 'EBikeRide', 'Biking', 'Hike', 'Windsurf', 'Radfahrt']],
  [true, ['NordicSki', 'cross_country_skiing', 'RollerSki', 'Ski de fond', 'Course à pied']],
  [null, ['', 'Other', 'Workout', 'Downhill', 'Lift', '9', 'アルペンスキー']],
])('is %s of %j', (wanted, types) => {
  expect(types.map(isOtherSport)).toEqual(types.map(() => wanted));
});
