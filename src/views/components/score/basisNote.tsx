import { useTranslation } from 'react-i18next';

import type { SubscoreName } from '~/model/run';

import { Note } from '../text';

/** Says why these scores are not those of the runs' own summaries. */
export function BasisNote({ leftOut }: { leftOut: SubscoreName[] }) {
  const { t } = useTranslation();
  if (leftOut.length === 0) return null;
  const names = leftOut.map(name => t(`subscore.${name}.name`)).join(', ');
  return <Note testID="basis">{t('comparison.leftOut', { names })}</Note>;
}
