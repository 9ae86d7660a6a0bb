import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { decimalDegrees, degreesMinutes } from '~/lib/alert/coordinates';
import type { AlertState } from '~/lib/alert/state';
import { findFacility } from '~/lib/indoor/facilities';
import { SECOND_MS } from '~/util/time';
import { Column } from '~/views/components/stack';

import { AlertText } from './text';

export function Whereabouts({ alert: { position, facilityId, now } }: { alert: AlertState }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!position) {
    const hall = facilityId && findFacility(facilityId)?.name;
    return (
      <AlertText size="figure" weight="bold">
        {hall || t('alert.noPosition')}
      </AlertText>
    );
  }
  return (
    <Column testID="position">
      <AlertText size="display" weight="heavy" tabular selectable>
        {decimalDegrees(position).join('\n')}
      </AlertText>
      <AlertText size="title" maxScale={1} weight="bold" selectable>
        {degreesMinutes(position).join(', ')}
      </AlertText>
      <AlertText size="small" tabular>
        {t('alert.positionDetail', {
          altitude: format.height(position.altM),
          accuracy: format.height(position.accuracyM),
          age: format.span(Math.max(0, now - position.t) / SECOND_MS),
        })}
      </AlertText>
    </Column>
  );
}
