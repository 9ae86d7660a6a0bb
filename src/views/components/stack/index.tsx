import { View, type ViewProps } from 'react-native';

import { SPACE } from '~/util/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: Props) {
  return <View style={[gap && { gap: SPACE[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Line({ gap = 's', style, ...rest }: Props) {
  return (
    <Column gap={gap} style={[{ flexDirection: 'row', alignItems: 'center' }, style]} {...rest} />
  );
}
