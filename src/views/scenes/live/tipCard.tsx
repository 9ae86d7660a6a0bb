import { useCoachingStore } from '~/store/coaching';
import { useSettingsStore } from '~/store/settings';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

export function TipCard() {
  const tip = useCoachingStore(state => state.tip);
  const language = useSettingsStore(state => state.language);
  if (!tip) return null;

  return (
    <Card testID="tip">
      <Line gap="m">
        <Icon name="chatbubble-ellipses" />
        <AppText weight="bold">{tip.text[language]}</AppText>
      </Line>
    </Card>
  );
}
