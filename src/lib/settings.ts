import * as v from 'valibot';

import { DEFAULT_EMERGENCY_NUMBER } from '~/lib/alert/emergencyNumber';
import { LANGUAGES, TEXT_SCALES, UNITS, VERBOSITIES, type Settings } from '~/model/settings';

interface DeviceHints {
  languageCode: string | null;
  imperial: boolean;
}

/** Settings from whatever was stored. A missing or damaged one takes its default, alone. */
export function readSettings(stored: unknown, device: DeviceHints): Settings {
  const flag = v.fallback(v.boolean(), false);
  const optionalText = v.fallback(v.nullable(v.string()), null);
  const schema = v.object({
    language: v.fallback(
      v.picklist(LANGUAGES),
      LANGUAGES.find(code => code === device.languageCode) ?? 'en',
    ),
    units: v.fallback(v.picklist(UNITS), device.imperial ? 'imperial' : 'metric'),
    verbosity: v.fallback(v.picklist(VERBOSITIES), 'key'),
    emergencyNumber: v.fallback(v.pipe(v.string(), v.nonEmpty()), DEFAULT_EMERGENCY_NUMBER),
    musicLinkEnabled: flag,
    musicBpm: v.fallback(v.nullable(v.number()), null),
    proUnlocked: flag,
    proReceiptId: optionalText,
    purchaseAttempted: flag,
    textScale: v.fallback(v.picklist(TEXT_SCALES), 1),
    onboarded: flag,
    facilityCode: v.fallback(v.string(), ''),
    openSessionId: optionalText,
  });
  return v.parse(schema, { ...Object(stored) });
}
