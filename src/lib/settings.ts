import * as v from 'valibot';

import { DEFAULT_EMERGENCY_NUMBER } from '~/lib/alert/emergencyNumber';
import { LANGUAGES, TEXT_SCALES, UNITS, VERBOSITIES, type Settings } from '~/model/settings';

interface DeviceHints {
  languageCode: string | null;
  imperial: boolean;
}

const FIELDS: { [Name in keyof Settings]: v.GenericSchema<Settings[Name]> } = {
  language: v.picklist(LANGUAGES),
  units: v.picklist(UNITS),
  verbosity: v.picklist(VERBOSITIES),
  liftsOnly: v.boolean(),
  muted: v.boolean(),
  emergencyNumber: v.pipe(v.string(), v.nonEmpty()),
  musicLinkEnabled: v.boolean(),
  musicBpm: v.nullable(v.number()),
  proUnlocked: v.boolean(),
  proReceiptId: v.nullable(v.string()),
  purchaseAttempted: v.boolean(),
  textScale: v.picklist(TEXT_SCALES),
  onboarded: v.boolean(),
  facilityCode: v.string(),
  openSessionId: v.nullable(v.string()),
  keepNextTrace: v.boolean(),
};

export function defaultSettings(device: DeviceHints): Settings {
  return {
    language: LANGUAGES.find(code => code === device.languageCode) ?? 'en',
    units: device.imperial ? 'imperial' : 'metric',
    verbosity: 'key',
    liftsOnly: false,
    muted: false,
    emergencyNumber: DEFAULT_EMERGENCY_NUMBER,
    musicLinkEnabled: false,
    musicBpm: null,
    proUnlocked: false,
    proReceiptId: null,
    purchaseAttempted: false,
    textScale: 1,
    onboarded: false,
    facilityCode: '',
    openSessionId: null,
    keepNextTrace: false,
  };
}

/** Those of the stored fields that are settings, with a value that they can have. */
export function soundSettings(stored: object): Partial<Settings> {
  const sound = ([name, value]: [string, unknown]) =>
    Object.hasOwn(FIELDS, name) && v.is(FIELDS[name as keyof Settings], value);
  return Object.fromEntries(Object.entries(stored).filter(sound));
}
