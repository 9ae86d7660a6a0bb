import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDelete } from '~/hooks/useDelete';
import { useTheme } from '~/hooks/useTheme';
import type { Run } from '~/model/run';
import { SIZES } from '~/util/theme';

import { Icon } from '../icon';
import { RunRow } from './row';

interface Props {
  run: Run;
  title?: string;
  onSwiped(): void;
}

/** A run that can be swiped away. A long press or a screen reader's action asks first. */
export function SwipeRow({ run, title, onSwiped }: Props) {
  const { t } = useTranslation();
  const colors = useTheme();
  const { deleteRun } = useDelete();
  const row = useRef<SwipeableMethods>(null);
  const askToDelete = () => deleteRun(run);

  // The list reuses rows for other runs.
  useEffect(() => row.current?.reset(), [run.id]);

  return (
    <Swipeable
      ref={row}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableOpen={() => {
        row.current?.reset();
        onSwiped();
      }}
      renderRightActions={() => (
        <View
          style={{
            width: SIZES.glove,
            backgroundColor: colors.alert,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Icon name="trash" color="onBrand" />
        </View>
      )}
    >
      <RunRow
        run={run}
        title={title}
        onLongPress={askToDelete}
        accessibilityActions={[{ name: 'delete', label: t('delete.action') }]}
        onAccessibilityAction={askToDelete}
      />
    </Swipeable>
  );
}
