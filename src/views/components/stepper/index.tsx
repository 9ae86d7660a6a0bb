import { IconButton } from '../button/iconButton';
import { Card } from '../card';
import { Line } from '../stack';
import { AppText } from '../text';

interface Step {
  label: string;
  /** Absent at the end of the series. */
  onPress: (() => void) | undefined;
}

/** The place in a series, between the buttons that lead along it. */
export function Stepper({ title, back, on }: { title: string; back: Step; on: Step }) {
  const button = ({ label, onPress }: Step) => ({
    label,
    onPress: () => onPress?.(),
    disabled: !onPress,
    color: onPress ? ('accent' as const) : ('border' as const),
  });

  return (
    <Card style={{ padding: 0 }}>
      <Line>
        <IconButton icon="chevron-back" {...button(back)} />
        <AppText
          testID="step"
          aria-live="polite"
          weight="bold"
          centered
          maxScale={1.3}
          style={{ flex: 1 }}
        >
          {title}
        </AppText>
        <IconButton icon="chevron-forward" {...button(on)} />
      </Line>
    </Card>
  );
}
