import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { BarTextScope } from './Text';

const EXITS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimise' },
} as const;

interface TopBarProps {
  /** `back` for a screen that slid in; `close` or `minimize` for one that rose. */
  exit?: keyof typeof EXITS;
  /** Defaults to going back. */
  onExit?: () => void;
  actions?: ReactNode;
  /** Fills the space between the exit button and the actions. */
  children?: ReactNode;
}

export function TopBar({ exit = 'back', onExit, actions, children }: TopBarProps) {
  const navigation = useNavigation();
  return (
    <BarTextScope>
      <Row gap={8} style={styles.bar}>
        <IconButton {...EXITS[exit]} onPress={onExit ?? navigation.goBack} />
        <Row isFlexible style={styles.center}>
          {children}
        </Row>
        {actions}
      </Row>
    </BarTextScope>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingLeft: GUTTER - 12, paddingRight: GUTTER },
  center: { justifyContent: 'center' },
});
