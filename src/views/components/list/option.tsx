import { Icon } from '../icon';
import { ListItem } from './item';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  chosen: boolean;
  onPress(): void;
}

/** One row of a list from which one is chosen. */
export function OptionItem({ chosen, ...rest }: Props) {
  const mark = (
    <Icon
      name={chosen ? 'radio-button-on' : 'radio-button-off'}
      color={chosen ? 'accent' : 'muted'}
    />
  );
  return <ListItem role="radio" aria-checked={chosen} trail={mark} {...rest} />;
}
