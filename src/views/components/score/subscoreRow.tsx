import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { SubscoreName } from '~/model/run';
import { SPACE } from '~/util/theme';

import { Icon } from '../icon';
import { Meter } from '../meter';
import { Column, Line } from '../stack';
import { Tappable } from '../tappable';
import { AppText, Note } from '../text';

interface Props {
  name: SubscoreName;
  value: number | null;
  children: ReactNode;
}

/** It opens to what the subscore means, or why it is missing, and to its children. */
export function SubscoreRow({ name, value, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Tappable
        testID={`subscore-${name}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={{ gap: SPACE.xs, paddingBottom: SPACE.s }}
      >
        <Line>
          <AppText weight="bold" style={{ flex: 1 }}>
            {t(`subscore.${name}.name`)}
          </AppText>
          <AppText weight="bold" color="accent" tabular style={{ flexShrink: 0 }}>
            {format.number(value)}
          </AppText>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />
        </Line>
        <Meter fraction={(value ?? 0) / 100} />
      </Tappable>
      {open && (
        <Column gap="s" style={{ paddingBottom: SPACE.m }}>
          <Note>{t(`subscore.${name}.${value === null ? 'missing' : 'what'}`)}</Note>
          {children}
        </Column>
      )}
    </>
  );
}
