import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import { SPACE } from '~/util/theme';
import { AppText } from '~/views/components/text';

export function MonthHeader({ day }: { day: number }) {
  const look = {
    backgroundColor: useTheme().page,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  };
  return (
    <AppText role="heading" size="small" weight="bold" color="muted" style={look}>
      {useFormat().month(day)}
    </AppText>
  );
}
