import type { ReactElement } from 'react';

import { useFormat } from '~/hooks/useFormat';
import { dotted } from '~/lib/text/format';
import type { Run } from '~/model/run';

import { Rows } from '../list/rows';
import { SectionTitle } from '../list/sectionTitle';
import { SwipeRow } from './swipeRow';

interface Props {
  /** Runs, and the titles of their sections. */
  rows: (Run | string)[];
  /** Such as "Lap 3". `false` for a run that does not count. */
  nameOf(run: Run): string | false;
  onSwiped(run: Run): void;
  header: ReactElement;
  footer?: ReactElement | null;
}

/** The runs of a lesson or a hall visit, under the rest of its screen. */
export function NumberedRuns({ rows, nameOf, onSwiped, header, footer }: Props) {
  const format = useFormat();

  return (
    <Rows
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionTitle title={item} />
        ) : (
          <SwipeRow
            run={item}
            title={dotted([nameOf(item), format.clock(item.startedAt, item.utcOffsetMin)])}
            onSwiped={() => onSwiped(item)}
          />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
