import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { behind } from '~/engine/score/behind';
import type { Unit } from '~/engine/score/signs';
import { measuredIn } from '~/engine/segments/pieces';
import { useCoachText } from '~/hooks/useCoachText';
import { useFormat } from '~/hooks/useFormat';
import { useStored } from '~/hooks/useStored';
import type { Descent, SubscoreName } from '~/model/run';
import { Pending } from '~/views/components/page/pending';
import { Column, Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

const WHOLE_RUN = { startT: -Infinity, endT: Infinity };
const CELL = { flex: 1, textAlign: 'right' } as const;
const LABEL = { flex: 2 };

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

  const [leftName, rightName] = [t('turn.left'), t('turn.right')];
  const cell = (value: number | null, unit: Unit) =>
    value === null ? format.number(null) : amount(value, unit);
  const rows = behind(name, measuredIn(descent ?? WHOLE_RUN, stored.data)).map(
    ({ id, unit, left, right }) => ({
      label: t(`measurement.${id}`),
      left: cell(left, unit),
      right: cell(right, unit),
    }),
  );

  return (
    <Column gap="s" testID="measurements">
      <Line aria-hidden>
        <Column style={LABEL} />
        {[leftName, rightName].map(side => (
          <AppText key={side} size="small" color="muted" style={CELL}>
            {side}
          </AppText>
        ))}
      </Line>
      {rows.map(({ label, left, right }) => (
        <Line
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${t('coach.sides', { left, right })}`}
        >
          <AppText size="small" style={LABEL}>
            {label}
          </AppText>
          {[left, right].map((value, side) => (
            <AppText key={side} size="small" weight="bold" tabular style={CELL}>
              {value}
            </AppText>
          ))}
        </Line>
      ))}
    </Column>
  );
}
