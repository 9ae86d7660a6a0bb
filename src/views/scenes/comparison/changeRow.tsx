import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { Change } from '~/lib/lesson/comparison';
import { dotted } from '~/lib/text/format';
import { scoreName } from '~/lib/text/scoreName';
import { ListItem } from '~/views/components/list/item';
import { AppText } from '~/views/components/text';

export function ChangeRow({ change: { name, before, after, delta, clear } }: { change: Change }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListItem
      testID={`delta-${name}`}
      title={scoreName(name, t)}
      detail={dotted([
        t('comparison.change', { before, after }),
        !clear && delta !== null && t('comparison.unclear'),
      ])}
      trail={
        <AppText
          size="figure"
          maxScale={1}
          weight={clear ? 'heavy' : 'regular'}
          color={clear && delta! > 0 ? 'good' : 'muted'}
          tabular
          style={{ flexShrink: 0 }}
        >
          {format.signed(delta)}
        </AppText>
      }
    />
  );
}
