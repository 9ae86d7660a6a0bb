import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UsualNumber } from '~/lib/alert/emergencyNumber';
import { useSettingsStore } from '~/store/settings';

import { OptionItem } from '../list/option';
import { SectionTitle } from '../list/sectionTitle';

interface Props {
  title: string;
  numbers: readonly UsualNumber[];
  onChoose(number: string): void;
}

export function EmergencyOptions({ title, numbers, onChoose }: Props) {
  const { t } = useTranslation();
  const saved = useSettingsStore(state => state.emergencyNumber);

  return (
    <>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title}>
        {numbers.map(({ id, number }) => (
          <OptionItem
            key={id}
            title={t(`emergency.service.${id}`)}
            value={number}
            chosen={number === saved}
            onPress={() => onChoose(number)}
          />
        ))}
      </View>
    </>
  );
}
