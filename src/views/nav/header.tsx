import { useIsFocused, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE } from '~/util/theme';
import { IconButton } from '~/views/components/button/iconButton';
import { Logo } from '~/views/components/logo';
import { Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

import { JobBar } from './jobBar';
import { LiveStrip } from './liveStrip';
import { Notices } from './notices';

interface Props {
  title: string | undefined;
  /** Without it, the logo shows. */
  onBack?: () => void;
  modal?: boolean;
}

/** The coloured bar, and under it whatever must stay in sight on every screen. */
export function Header({ title, onBack, modal }: Props) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  const route = useRoute();

  return (
    <View>
      <Line
        style={[
          styles.bar,
          { backgroundColor: useTheme().brand, paddingTop: top, minHeight: SIZES.header + top },
        ]}
      >
        <View style={styles.side}>
          {onBack ? (
            <IconButton
              icon={modal ? 'close' : 'arrow-back'}
              color="onBrand"
              label={t(modal ? 'common.close' : 'common.back')}
              onPress={onBack}
            />
          ) : (
            <Logo size={SIZES.icon * 1.5} color="onBrand" />
          )}
        </View>
        <AppText
          role="heading"
          size="title"
          maxScale={1.15}
          weight="bold"
          color="onBrand"
          centered
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side} />
      </Line>
      {route.name !== 'Live' && <LiveStrip />}
      {focused && <JobBar />}
      {focused && <Notices tight={route.name === 'Live'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.xs, gap: 0 },
  side: { width: SIZES.touch, alignItems: 'center' },
  title: { flex: 1 },
});
