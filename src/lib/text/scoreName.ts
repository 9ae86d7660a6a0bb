import type { TFunction } from 'i18next';

import type { ScoreName } from '~/lib/days/noise';

export function scoreName(name: ScoreName, t: TFunction): string {
  return name === 'score' ? t('run.score') : t(`subscore.${name}.name`);
}
