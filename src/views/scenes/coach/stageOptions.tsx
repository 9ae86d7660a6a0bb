import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STAGES } from '~/model/tip';
import { coaching } from '~/services';
import { useCoachingStore } from '~/store/coaching';
import { OptionItem } from '~/views/components/list/option';
import { SectionTitle } from '~/views/components/list/sectionTitle';

export function StageOptions() {
  const { t } = useTranslation();
  const { chosenStage, shownStage } = useCoachingStore(state => state.owner);

  return (
    <>
      <SectionTitle title={t('coach.stage.title')} />
      <View role="radiogroup" aria-label={t('coach.stage.title')}>
        {[null, ...STAGES].map(stage => (
          <OptionItem
            key={stage ?? 'auto'}
            title={t(`coach.stage.${stage ?? 'auto'}`)}
            detail={stage ? undefined : t(`coach.stage.${shownStage ?? 'unknown'}`)}
            chosen={stage === chosenStage}
            onPress={() => coaching.owner.chooseStage(stage)}
          />
        ))}
      </View>
    </>
  );
}
