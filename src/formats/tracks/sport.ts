/** Words in the app's languages, as in Strava's `AlpineSki` or Garmin's `resort_skiing_snowboarding_ws`. */
const DOWNHILL = /\b(ski|sci\b|scialp|snowboard|splitboard|telemark|freeride)/;
const ALSO_SKIS =
  /\b(nordi|cross country|xc|fond|langlauf|skilanglauf|roll|water|wasser|naut|skat)/;
const OTHER =
  /\b(run|jog|ride|riding|bik|e?bike|cycl|mtb|walk|hik|trail|swim|row|kayak|canoe|paddl|sail|kite|golf|climb|mountaineering|snowshoe|snowmobil|motor|driv|yoga|training|tennis|soccer|lauf|rad|wander|spazier|schwimm|course|v.lo|marche|randonn|natation|corsa|cicl|cammin|escurs|nuot)|surf/;

/** Whether an activity's type is some other sport. `null` when it does not say. */
export function isOtherSport(type: string): boolean | null {
  const words = type
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_-]/g, ' ')
    .toLowerCase();
  if (ALSO_SKIS.test(words)) return true;
  if (DOWNHILL.test(words)) return false;
  return OTHER.test(words) || null;
}
