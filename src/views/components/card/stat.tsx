import { Icon, type IconName } from '../icon';
import { Line } from '../stack';
import { AppText } from '../text';

export function Stat({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <Line accessible gap="m">
      <Icon name={icon} color="muted" />
      <AppText style={{ flex: 1 }}>{label}</AppText>
      <AppText testID="stat" weight="bold" color="accent" tabular style={{ flexShrink: 0 }}>
        {value}
      </AppText>
    </Line>
  );
}
