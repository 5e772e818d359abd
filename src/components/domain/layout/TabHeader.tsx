import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { StreakCounters } from '@/components/domain/pillars/StreakCounters';
import { ConnectionBanner } from '@/components/domain/status/ConnectionBanner';
import { Row } from '@/components/ui/Layout';
import { Monogram } from '@/components/ui/Monogram';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/useStore';
import { selectUser } from '@/store/member/selectors';
import { GUTTER, TOUCH_TARGET } from '@/theme/metrics';

import { InboxButton } from './InboxButton';

/** The header of every tab. */
export function TabHeader() {
  const navigation = useNavigation();
  const { displayName } = useAppSelector(selectUser);
  return (
    <>
      <Row gap={0} style={styles.header}>
        <StreakCounters />
        <InboxButton />
        <Touchable
          aria-label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.settings}
        >
          <Monogram name={displayName} />
        </Touchable>
      </Row>
      <ConnectionBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: GUTTER },
  settings: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
