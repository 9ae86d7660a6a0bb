import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type Ref, useContext, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { useClearance } from '../page/useClearance';

const RowCount = createContext({ current: 0 });

/** FlashList throws on the layout of a row that has left the list since it was measured. */
function Cell({ index, onLayout, ...rest }: ViewProps & { index: number }) {
  const count = useContext(RowCount);
  return <View {...rest} onLayout={event => index < count.current && onLayout?.(event)} />;
}

/** A long list, of which only the rows in sight are drawn. */
export function Rows<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  const paddingBottom = useClearance();
  const count = useRef(0);
  useLayoutEffect(() => {
    count.current = props.data?.length ?? 0;
  });
  return (
    <RowCount value={count}>
      <FlashList
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        {...props}
      />
    </RowCount>
  );
}
