import { ActivityIndicator, StyleSheet } from 'react-native';

import { PillarRing } from '@/components/domain/pillars/PillarRing';
import { ErrorView } from '@/components/domain/status/ErrorView';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSessionManager } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { requestSync } from '@/store/sync/synchronize';
import { selectIsSyncDelayed } from '@/store/sync/syncSlice';
import { useTheme } from '@/theme/ThemeScope';

/** Shows after a sign-in, until the member's history and the catalog are on the phone. */
export function FirstSyncScreen() {
  const dispatch = useAppDispatch();
  const sessionManager = useSessionManager();
  const isDelayed = useAppSelector(selectIsSyncDelayed);
  const { colors } = useTheme();

  return (
    <Screen
      footer={
        isDelayed && (
          <Button variant="text" label="Sign out" onPress={() => sessionManager.signOut()} />
        )
      }
    >
      <Column isFlexible gap={20} style={styles.content}>
        {isDelayed ? (
          <ErrorView onRetry={() => dispatch(requestSync())} />
        ) : (
          <>
            <PillarRing size={96} isAnimated>
              <ActivityIndicator color={colors.accent} />
            </PillarRing>
            <Text variant="quote" aria-live="polite" isCentered>
              Gathering your practice
            </Text>
          </>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', justifyContent: 'center' } });
