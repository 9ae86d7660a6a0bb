import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { useSettingsStore } from '~/store/settings';
import { FONTS, SIZES, SPACE, TEXT_SIZES } from '~/util/theme';

import { Column } from '../stack';
import { AppText } from '../text';

const SEVERAL_LINES = {
  minHeight: SIZES.start,
  paddingVertical: SPACE.s,
  textAlignVertical: 'top',
} as const;

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

export function Field({ label, error, ...rest }: Props) {
  const colors = useTheme();
  const textScale = useSettingsStore(state => state.textScale);
  const look = {
    minHeight: SIZES.header,
    paddingHorizontal: SPACE.m,
    borderWidth: 2,
    borderRadius: SIZES.corner,
    borderColor: error ? colors.danger : colors.accent,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_SIZES.title * textScale,
  };

  return (
    <Column gap="xs">
      <AppText weight="bold">{label}</AppText>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        style={[look, rest.multiline && SEVERAL_LINES]}
        {...rest}
      />
      {error && (
        <AppText role="alert" color="danger" weight="bold">
          {error}
        </AppText>
      )}
    </Column>
  );
}
