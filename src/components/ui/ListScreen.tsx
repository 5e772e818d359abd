import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SECTION_GAP } from '@/theme/metrics';

import { Column } from './Layout';
import { ScreenBanner } from './ScreenBanner';
import { ScreenFrame } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ListScreenProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Stays above the list. */
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Sections that scroll with the list, before its first item. */
  children?: ReactNode;
}

/** A screen that ends in a virtualized list. */
export function ListScreen<Item>({
  header,
  onRefresh,
  children,
  ...listProps
}: ListScreenProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame>
      {header}
      <ScreenBanner />
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise an item added at the top stays scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: insets.bottom + SECTION_GAP,
        }}
        ListHeaderComponent={
          <Column gap={SECTION_GAP} style={{ paddingTop: 4, paddingBottom: 12 }}>
            {children}
          </Column>
        }
        {...listProps}
      />
    </ScreenFrame>
  );
}
