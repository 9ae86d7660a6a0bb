import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { usePupilName } from '~/hooks/useSession';
import { useUnsaved } from '~/hooks/useStored';
import { dotted } from '~/lib/text/format';
import { known, type Run } from '~/model/run';

import { Badge } from '../badge';
import { ListItem } from '../list/item';

type Props = {
  run: Run; /** In a list of one skier's runs, which need not name them. */
  title?: string;
} & Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress'>;

/** A run in a list. It opens the run's summary. */
export function RunRow({ run, title, ...rest }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const router = useRouter();
  const pupil = usePupilName(title ? null : run.sessionId);
  const unsaved = useUnsaved(run.id);
  const { distanceM, verticalM } = known(run);
  const counted = run.state === 'finished';
  const skied = run.descentCount > 0;
  const details = [
    unsaved && t('run.unsaved'),
    !counted && t('run.uncounted'),
    counted && !skied && t('descent.none'),
    run.descentCount > 1 && t('descent.count', { count: run.descentCount }),
    skied && text.turns(run, run),
    run.fallCount > 0 && t('run.falls', { count: run.fallCount }),
  ];
  const [value = format.number(null), subvalue] = [
    skied && distanceM !== null && format.distance(distanceM),
    skied && verticalM !== null && format.drop(verticalM),
  ].filter(figure => figure !== false);

  return (
    <ListItem
      testID="run-row"
      lead={<Badge score={run.score} />}
      title={
        title ?? dotted([format.clock(run.startedAt, run.utcOffsetMin), t(`mode.${run.mode}`)])
      }
      tag={pupil === null ? undefined : { icon: 'person', text: pupil }}
      detail={dotted(details)}
      value={value}
      subvalue={subvalue}
      onPress={() => router.push('Summary', { runId: run.id })}
      {...rest}
    />
  );
}
