import type { ComponentProps } from 'react';

import { Icon } from '../icon';
import { ListItem } from './item';

/** A row that leads somewhere. */
export function LinkItem(props: ComponentProps<typeof ListItem>) {
  return <ListItem trail={<Icon name="chevron-forward" color="muted" />} {...props} />;
}
