import type { ComponentProps, ReactNode } from 'react';

import { ListScreen } from '@/components/ui/ListScreen';
import { RowGroupItem } from '@/components/ui/RowGroup';

interface RowListScreenProps<Item> extends Omit<
  ComponentProps<typeof ListScreen<Item>>,
  'renderItem'
> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A `ListScreen` whose rows form one card. */
export function RowListScreen<Item extends { id: string }>({
  renderRow,
  ...props
}: RowListScreenProps<Item>) {
  return (
    <ListScreen
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === props.data.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      {...props}
    />
  );
}
