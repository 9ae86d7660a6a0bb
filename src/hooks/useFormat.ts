import { createFormat, type Format } from '~/lib/text/format';
import { useSettingsStore } from '~/store/settings';

// Intl's formatters are slow to build, and every row of a list asks for them.
const formats: Record<string, Format> = {};

export function useFormat(): Format {
  return useSettingsStore(
    ({ language, units }) => (formats[language + units] ??= createFormat(language, units)),
  );
}
