import type { ColorName } from '~/util/theme';

import { Icon, type IconName } from '../icon';
import { Tappable } from '../tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, ...rest }: Props) {
  return (
    <Tappable
      aria-label={label}
      style={{ alignItems: 'center', justifyContent: 'center' }}
      {...rest}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
