import { Icon, type IconName } from '../icon';
import { ListItem } from './item';

interface Props {
  lead: IconName;
  title: string;
  detail?: string;
  checked: boolean;
  onPress(): void;
}

/** A row that switches something on and off. */
export function CheckItem({ checked, ...rest }: Props) {
  const mark = (
    <Icon name={checked ? 'checkbox' : 'square-outline'} color={checked ? 'accent' : 'muted'} />
  );
  return <ListItem role="checkbox" aria-checked={checked} trail={mark} {...rest} />;
}
