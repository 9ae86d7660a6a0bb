import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useOfferPro, usePro } from '~/hooks/usePro';
import { showsSubscore } from '~/lib/tiers';
import { INDOOR_SUBSCORES, SUBSCORES, type Subscores } from '~/model/run';
import { Button } from '~/views/components/button';
import { Meter } from '~/views/components/meter';
import { Column, Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

interface Props {
  subscores: Subscores;
  indoor: boolean;
  /** Leaves out what each subscore means. */
  brief?: boolean;
}

export function SubscoreList({ subscores, indoor, brief }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const pro = usePro();
  const offerPro = useOfferPro();
  const names = indoor ? INDOOR_SUBSCORES : SUBSCORES;
  const shown = names.filter(name => showsSubscore(pro, name));

  return (
    <>
      {shown.map(name => (
        <Column key={name} accessible gap="xs" testID={`subscore-${name}`}>
          <Line style={{ justifyContent: 'space-between' }}>
            <AppText weight="bold">{t(`subscore.${name}.name`)}</AppText>
            <AppText weight="bold" color="accent" tabular style={{ flexShrink: 0 }}>
              {format.number(subscores[name])}
            </AppText>
          </Line>
          <Meter fraction={(subscores[name] ?? 0) / 100} />
          {!brief && (
            <AppText size="small" color="muted">
              {t(`subscore.${name}.${subscores[name] === null ? 'missing' : 'what'}`)}
            </AppText>
          )}
        </Column>
      ))}
      {shown.length < names.length && (
        <Button
          kind="outline"
          icon="lock-closed-outline"
          label={t('summary.moreWithPro')}
          onPress={() => offerPro('general')}
        />
      )}
    </>
  );
}
