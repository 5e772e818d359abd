import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Truncates the title and subtitle, for text that members wrote. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. A pressable row holds no other control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

/** With large text, `leading` and `trailing` move above the text, which takes the whole width. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  maxLineCount,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="foregroundSubtle" />,
  children,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && Boolean(leading);
  const lineCount = maxLineCount && (isLargeText ? maxLineCount * 2 : maxLineCount);
  const text = (
    <Column isFlexible={!isStacked} gap={2}>
      <Text variant="row" color={titleColor} numberOfLines={lineCount}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" numberOfLines={lineCount}>
          {subtitle}
        </Text>
      )}
      {children}
    </Column>
  );
  const content = isStacked ? (
    <Column isFlexible gap={8} style={styles.stack}>
      {text}
      <Row style={styles.accessories}>
        {leading}
        {trailing}
      </Row>
    </Column>
  ) : (
    <>
      {leading}
      {text}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 12 },
  // Reversed, so that the row's accessible name starts with its title.
  stack: { flexDirection: 'column-reverse' },
  accessories: { justifyContent: 'space-between' },
});
