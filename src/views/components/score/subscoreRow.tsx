import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { SubscoreName } from '~/model/run';

import { Icon } from '../icon';
import { Meter } from '../meter';
import { Column, Line } from '../stack';
import { Tappable } from '../tappable';
import { AppText } from '../text';

interface Props {
  name: SubscoreName;
  value: number | null;
  /** Leaves out what the subscore means. */
  brief: boolean;
  /** What the row opens to, if anything. */
  detail: ReactNode;
}

export function SubscoreRow({ name, value, brief, detail }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const face = (
    <Column accessible={!detail} gap="xs" testID={`subscore-${name}`}>
      <Line>
        <AppText weight="bold" style={{ flex: 1 }}>
          {t(`subscore.${name}.name`)}
        </AppText>
        <AppText weight="bold" color="accent" tabular style={{ flexShrink: 0 }}>
          {format.number(value)}
        </AppText>
        {detail && <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />}
      </Line>
      <Meter fraction={(value ?? 0) / 100} />
      {!brief && (
        <AppText size="small" color="muted">
          {t(`subscore.${name}.${value === null ? 'missing' : 'what'}`)}
        </AppText>
      )}
    </Column>
  );
  if (!detail) return face;
  return (
    <Column gap="xs">
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)}>
        {face}
      </Tappable>
      {open && detail}
    </Column>
  );
}
