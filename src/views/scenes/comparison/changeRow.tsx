import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { Change } from '~/lib/lesson/comparison';
import { scoreName } from '~/lib/text/scoreName';
import { ListItem } from '~/views/components/list/item';
import { AppText } from '~/views/components/text';

export function ChangeRow({ change: { name, before, after, delta, clear } }: { change: Change }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = (
    <AppText
      size="figure"
      maxScale={1}
      weight="heavy"
      color={delta! > 0 ? 'good' : 'muted'}
      tabular
    >
      {format.signed(delta)}
    </AppText>
  );
  const unclear = (
    <AppText
      size="small"
      maxScale={1.2}
      color="muted"
      style={{ maxWidth: '35%', textAlign: 'right' }}
    >
      {t('comparison.unclear')}
    </AppText>
  );

  return (
    <ListItem
      testID={`delta-${name}`}
      title={scoreName(name, t)}
      detail={t('comparison.change', { before, after })}
      trail={clear || delta === null ? figure : unclear}
    />
  );
}
