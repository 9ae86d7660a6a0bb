import { useTranslation } from 'react-i18next';

import type { ExportFormat } from '~/formats/export';
import { deviceLocale } from '~/lib/device/locale';
import { allowsExport } from '~/lib/tiers';

import { useChoice } from './useChoice';
import { useOfferPro, usePro } from './usePro';
import { useTransfer } from './useTransfer';

/** Asks for a format and shares one run, or all runs when given none. */
export function useExport() {
  const { t } = useTranslation();
  const choose = useChoice();
  const pro = usePro();
  const offerPro = useOfferPro();
  const { share } = useTransfer();

  return (run?: { id: string; hasPositions: boolean }) => {
    const choice = (format: ExportFormat) => {
      const name = t(`files.format.${format}`);
      const go = () => void share(format, run?.id);
      if (!allowsExport(pro, { json: format === 'json', allRuns: !run })) {
        return { label: t('files.proFormat', { name }), onPress: () => offerPro('export', go) };
      }
      return { label: name, onPress: go };
    };
    // Where decimals take a comma, Excel cannot read standard CSV.
    const csv: ExportFormat[] = deviceLocale().decimalComma ? ['csv-excel', 'csv'] : ['csv'];
    const noGpx = run?.hasPositions === false;
    const formats: ExportFormat[] = noGpx ? [...csv, 'json'] : [...csv, 'gpx', 'json'];

    choose(
      run
        ? { title: t('files.exportRun'), message: noGpx ? t('files.noGpx') : undefined }
        : { title: t('files.exportAll'), message: t('files.exportAllHint') },
      formats.map(choice),
    );
  };
}
