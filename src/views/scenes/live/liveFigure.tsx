import type { LiveState } from '~/lib/recorder/types';
import { useLiveStore } from '~/store/live';
import { Figure } from '~/views/components/figure';

/** A figure that renders only when its own text changes. */
export function LiveFigure({
  read,
  ...rest
}: {
  label: string;
  large?: boolean;
  read(state: LiveState): string;
}) {
  return <Figure value={useLiveStore(read)} {...rest} />;
}
