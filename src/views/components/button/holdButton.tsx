import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '~/hooks/useTheme';

import { Icon, type IconName } from '../icon';
import { Column } from '../stack';
import { AppText } from '../text';
import { buttonStyles } from '.';

const HOLD_MS = 1200;
const TEXT = {
  maxScale: 1.15,
  weight: 'bold',
  color: 'onBrand',
  centered: true,
  selectable: false,
} as const;

interface Props {
  label: string;
  icon: IconName;
  onHeld(): void;
  style?: StyleProp<ViewStyle>;
}

/** Acts only when held until it has filled, so a brush in a pocket does nothing. */
export function HoldButton({ label, icon, onHeld, style }: Props) {
  const { t } = useTranslation();
  const colors = useTheme();
  const [tapped, setTapped] = useState(false);
  const filled = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ width: `${filled.get() * 100}%` }));
  const fillTo = (to: number, duration: number) =>
    filled.set(
      withTiming(to, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );

  return (
    <Pressable
      role="button"
      aria-label={label}
      // A screen reader's double tap is deliberate already.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onHeld}
      delayLongPress={HOLD_MS}
      onLongPress={onHeld}
      onPress={() => setTapped(true)}
      onPressIn={() => fillTo(1, HOLD_MS)}
      onPressOut={() => fillTo(0, HOLD_MS / 8)}
      style={[
        buttonStyles.button,
        buttonStyles.huge,
        { backgroundColor: colors.brand, borderColor: colors.brand },
        style,
      ]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.brandDeep }, fill]} />
      <Icon name={icon} color="onBrand" />
      <Column style={{ flexShrink: 1 }}>
        <AppText {...TEXT} size="title">
          {label}
        </AppText>
        {tapped && (
          <AppText {...TEXT} size="small">
            {t('common.keepHolding')}
          </AppText>
        )}
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute', top: 0, bottom: 0, left: 0 } });
