import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { Card } from './Card';
import { Divider } from './Divider';
import { Column } from './Layout';
import { Text } from './Text';

/** A card of rows with dividers between them, under an optional label. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <Column gap={8}>
      {label !== undefined && (
        <Text variant="overline" role="heading">
          {label}
        </Text>
      )}
      <Card style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Column>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `RowGroup`, for virtualized lists, which render each row on its own. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View style={[styles.item, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  item: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});
