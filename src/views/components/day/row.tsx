import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRunText } from '~/hooks/useRunText';
import { useTheme } from '~/hooks/useTheme';
import { isOwn, totalsOf } from '~/lib/days/totals';
import type { ListedDay } from '~/lib/storage/types';
import { dotted } from '~/lib/text/format';
import { SIZES, SPACE } from '~/util/theme';

import { Icon } from '../icon';
import { Column, Line } from '../stack';
import { Tappable } from '../tappable';
import { AppText } from '../text';
import { Sketch } from '../trace/sketch';

interface Props {
  listed: ListedDay;
  open: boolean;
  /** What the row opens to in its list. */
  toggleLabel: string;
  onToggle(): void;
  onPress(): void;
}

/** A day in a list: its trace and totals, and beside them the button that unfolds it. */
export function DayRow({ listed, open, toggleLabel, onToggle, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const colors = useTheme();
  const { day, name, runs, sketches } = listed;
  const own = runs.filter(isOwn);
  const totals = totalsOf(own);
  const lesson = runs.some(run => run.sessionId !== null);
  const indoor = runs.some(run => run.mode === 'indoor');
  const falls = runs.reduce((count, run) => count + run.fallCount, 0);
  const sums = (own.length > 0 || !lesson) && text.sums(totals);
  const more = [
    name !== '' && format.shortDay(day),
    totals.avgScore !== null && `${t('run.score')}\u00a0${format.number(totals.avgScore)}`,
    lesson && t('screens.Session'),
    falls > 0 && t('run.falls', { count: falls }),
  ];
  const row = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderBottomWidth: SIZES.hairline,
    alignItems: 'stretch',
    gap: 0,
  } as const;

  return (
    <Line style={row}>
      <Tappable testID="day-row" onPress={onPress} style={{ flex: 1 }}>
        <Line gap="m" style={{ paddingVertical: SPACE.s, paddingLeft: SPACE.m }}>
          <Sketch
            lines={own.flatMap(({ id }) => sketches[id] ?? [])}
            icon={indoor ? 'business-outline' : lesson ? 'people-outline' : 'snow-outline'}
          />
          <Column grow>
            <AppText weight="bold" maxScale={1.3} numberOfLines={3}>
              {name || format.day(day)}
            </AppText>
            <AppText size="small" color="muted" maxScale={1.3}>
              {[sums, dotted(more)].filter(Boolean).join('\n')}
            </AppText>
          </Column>
        </Line>
      </Tappable>
      <Tappable
        testID="day-toggle"
        aria-label={`${toggleLabel}, ${format.day(day)}`}
        aria-expanded={open}
        onPress={onToggle}
        style={{ alignItems: 'center', justifyContent: 'center' }}
      >
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Tappable>
    </Line>
  );
}
