import { useTranslation } from 'react-i18next';

import { TEXT_SCALES } from '~/model/settings';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { IconButton } from '~/views/components/button/iconButton';
import { ListItem } from '~/views/components/list/item';
import { Line } from '~/views/components/stack';

export function TextSizeRow() {
  const { t } = useTranslation();
  const scale = useSettingsStore(state => state.textScale);
  const step = (by: number) => {
    const textScale = TEXT_SCALES[TEXT_SCALES.indexOf(scale) + by];
    return { disabled: !textScale, onPress: () => changeSettings({ textScale }) };
  };

  return (
    <ListItem
      lead="text-outline"
      title={t('settings.textSize')}
      detail={t('settings.percent', { percent: Math.round(scale * 100) })}
      trail={
        <Line gap="xs">
          <IconButton icon="remove-circle-outline" label={t('settings.smaller')} {...step(-1)} />
          <IconButton icon="add-circle-outline" label={t('settings.larger')} {...step(1)} />
        </Line>
      }
    />
  );
}
