import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE } from '~/util/theme';

import { Tappable } from '../tappable';
import { AppText } from '../text';

interface Props<T> {
  label: string;
  options: readonly T[];
  chosen: T;
  nameOf(option: NoInfer<T>): string;
  /** For a name that is shown short. */
  spokenAs?(option: T): string;
  onChoose(option: NoInfer<T>): void;
}

/** A few choices side by side. */
export function Toggle<T extends string | number>({
  label,
  options,
  chosen,
  nameOf,
  spokenAs,
  onChoose,
}: Props<T>) {
  const colors = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.accent }]}
    >
      {options.map(option => (
        <Tappable
          key={option}
          role="radio"
          aria-label={spokenAs?.(option)}
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
          style={[
            styles.option,
            { backgroundColor: option === chosen ? colors.brand : colors.surface },
          ]}
        >
          <AppText
            weight="bold"
            centered
            maxScale={options.length > 3 ? 1 : 1.3}
            color={option === chosen ? 'onBrand' : 'accent'}
          >
            {nameOf(option)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 2, borderRadius: SIZES.corner, overflow: 'hidden' },
  option: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.xs, paddingHorizontal: 2 },
});
