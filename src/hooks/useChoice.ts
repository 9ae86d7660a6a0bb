import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettingsStore } from '~/store/settings';
import { FONTS, TEXT_SIZES } from '~/util/theme';

import { useTheme } from './useTheme';

/** The sheet's rows have a fixed height. */
const MAX_SCALE = 1.3;

interface Choice {
  label: string;
  destructive?: boolean;
  onPress(): void;
}

/** Asks in an action sheet, with Cancel added. */
export function useChoice() {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useTranslation();
  const colors = useTheme();
  const scale = useSettingsStore(state => Math.min(state.textScale, MAX_SCALE));
  const { bottom } = useSafeAreaInsets();

  return (question: { title: string; message?: string }, choices: Choice[]) =>
    showActionSheetWithOptions(
      {
        ...question,
        options: [...choices.map(choice => choice.label), t('common.cancel')],
        cancelButtonIndex: choices.length,
        destructiveButtonIndex: choices.findIndex(choice => choice.destructive),
        destructiveColor: colors.danger,
        cancelButtonTintColor: colors.accent,
        showSeparators: true,
        containerStyle: { backgroundColor: colors.surface, paddingBottom: bottom },
        separatorStyle: { backgroundColor: colors.border },
        textStyle: {
          color: colors.text,
          fontFamily: FONTS.bold,
          fontSize: TEXT_SIZES.body * scale,
          flexShrink: 1,
        },
        titleTextStyle: {
          color: colors.text,
          fontFamily: FONTS.bold,
          fontSize: TEXT_SIZES.title * scale,
        },
        messageTextStyle: {
          color: colors.muted,
          fontFamily: FONTS.regular,
          fontSize: TEXT_SIZES.body * scale,
        },
      },
      index => choices[index ?? choices.length]?.onPress(),
    );
}
