import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { behind } from '~/engine/score/behind';
import type { Unit } from '~/engine/score/signs';
import { measuredIn } from '~/engine/segments/pieces';
import { useCoachText } from '~/hooks/useCoachText';
import { useFormat } from '~/hooks/useFormat';
import { useStored } from '~/hooks/useStored';
import type { Descent, SubscoreName } from '~/model/run';

import { Pending } from '../page/pending';
import { Table } from '../table';

const WHOLE_RUN = { startT: -Infinity, endT: Infinity };

interface Props {
  runId: string;
  descent?: Descent;
  name: SubscoreName;
}

/** What one subscore was made from, in left and in right turns. */
export function Measurements({ runId, descent, name }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { amount } = useCoachText();
  const stored = useStored(useCallback(archive => archive.turns(runId, 0, Infinity), [runId]));
  if (!stored.data) return <Pending failed={stored.failed} />;

  const cell = (value: number | null, unit: Unit) =>
    value === null ? format.number(null) : amount(value, unit);
  const rows = behind(name, measuredIn(descent ?? WHOLE_RUN, stored.data)).map(
    ({ id, unit, left, right }) => ({
      label: t(`measurement.${id}`),
      values: [cell(left, unit), cell(right, unit)],
    }),
  );
  return <Table testID="measurements" heads={[t('turn.left'), t('turn.right')]} rows={rows} />;
}
