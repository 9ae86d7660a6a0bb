import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import type { Run } from '~/model/run';

import { Badge } from '../badge';
import { ListItem } from '../list/item';

type Props = { run: Run } & Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress'
>;

/** A run in a list. It opens the run's summary. */
export function RunRow({ run, ...rest }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const indoor = run.mode === 'indoor';
  const counted = run.state === 'finished';
  const details = [
    counted ? t('run.turns', { count: run.turnCount }) : t('run.uncounted'),
    run.fallCount > 0 && t('run.falls', { count: run.fallCount }),
  ];

  return (
    <ListItem
      testID="run-row"
      lead={<Badge value={format.number(run.score)} />}
      title={`${format.clock(run.startedAt, run.utcOffsetMin)} · ${t(`mode.${run.mode}`)}`}
      detail={details.filter(Boolean).join(' · ')}
      value={indoor ? `↓ ${format.height(run.verticalM)}` : format.distance(run.distanceM)}
      subvalue={indoor ? undefined : `↓ ${format.height(run.verticalM)}`}
      onPress={() => router.push('Summary', { runId: run.id })}
      {...rest}
    />
  );
}
