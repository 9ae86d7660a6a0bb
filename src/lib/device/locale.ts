import { getLocales } from 'expo-localization';

/** Road speeds are in miles an hour here. A browser tells only the region. */
const MPH_REGIONS = ['US', 'GB'];

export function deviceLocale(): {
  languageCode: string | null;
  regionCode: string | null;
  imperial: boolean;
  decimalComma: boolean;
} {
  const [{ languageCode, measurementSystem, regionCode, decimalSeparator }] = getLocales();
  return {
    languageCode,
    regionCode,
    imperial: measurementSystem
      ? measurementSystem !== 'metric'
      : MPH_REGIONS.includes(regionCode ?? ''),
    decimalComma: decimalSeparator === ',',
  };
}
