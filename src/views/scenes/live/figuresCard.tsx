import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { LiveState } from '~/lib/live/state';
import { UNKNOWN } from '~/lib/text/format';
import { known } from '~/model/run';
import { useLiveStore } from '~/store/live';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Column, Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

type Sums = LiveState['totals'];
interface Row {
  label: string;
  read(sums: Sums): string;
}

const RIGHT = { textAlign: 'right' } as const;
const SMALL = { size: 'small', maxScale: 1.15, weight: 'bold', color: 'muted' } as const;

/** The latest descent's figures beside the run's. */
export function FiguresCard({ earlier }: { earlier: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const outdoor = useLiveStore(state => !state.plan?.facility);
  const manyRuns = useLiveStore(state => Boolean(state.plan?.facility ?? state.plan?.sessionId));
  const number = useLiveStore(({ descentCount }) => descentCount && earlier + descentCount);
  const descent = number ? t('descent.numbered', { number }) : t('segment.descent');

  const rows: Row[] = [
    { label: t('run.score'), read: sums => format.number(sums.score) },
    { label: t('run.turnCount'), read: sums => format.number(known(sums).turnCount) },
    { label: t('run.vertical'), read: sums => format.height(known(sums).verticalM) },
  ];
  if (outdoor) {
    rows.push(
      { label: t('run.distance'), read: sums => format.distance(known(sums).distanceM) },
      { label: t('run.maxSpeed'), read: sums => format.speed(known(sums).maxSpeedMs || null) },
    );
  }

  return (
    <Card testID="figures" style={{ gap: 0, paddingVertical: SPACE.s }}>
      <Line aria-hidden gap="xs">
        <Column grow />
        <AppText {...SMALL} color="accent" style={[RIGHT, { flex: 1 }]}>
          {descent}
        </AppText>
        <AppText {...SMALL} style={[RIGHT, { flex: 1 }]}>
          {t(manyRuns ? 'live.total' : 'live.run')}
        </AppText>
      </Line>
      {rows.map(({ label, read }) => (
        <Line key={label} gap="xs">
          <AppText {...SMALL} aria-hidden style={{ flex: 1 }}>
            {label}
          </AppText>
          <Cell
            accent
            label={`${label}, ${descent}`}
            read={state => (state.descent ? read(state.descent) : UNKNOWN)}
          />
          <Cell label={label} read={state => read(state.totals)} />
        </Line>
      ))}
    </Card>
  );
}

/** Renders only when its own text changes. */
function Cell(props: { label: string; accent?: boolean; read(state: LiveState): string }) {
  const value = useLiveStore(props.read);

  return (
    <Column grow accessible role="group" aria-label={`${props.label}: ${value}`}>
      <AppText
        size="title"
        maxScale={1}
        weight="heavy"
        color={props.accent ? 'accent' : 'text'}
        tabular
        style={RIGHT}
      >
        {value}
      </AppText>
    </Column>
  );
}
