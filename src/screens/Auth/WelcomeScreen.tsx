import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PillarRing } from '@/components/domain/pillars/PillarRing';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Landscape } from '@/components/ui/Landscape';
import { Column } from '@/components/ui/Layout';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useSessionState } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import type { SignOutReason } from '@/store/session/sessionManager';
import { GUTTER } from '@/theme/metrics';
import { ACCENT_SCENES } from '@/theme/scenes';
import { ThemeScope } from '@/theme/ThemeScope';

const REASON_MESSAGES: Record<SignOutReason, string> = {
  expired: 'Your session ended. Sign in to carry on.',
  accountDeleted: 'Your account and its data have been deleted.',
};

/** The sun sits on the horizon, clear of the tagline. */
const SHORT_WINDOW_SCENE = {
  ...ACCENT_SCENES.brand,
  sun: { ...ACCENT_SCENES.brand.sun, x: 0.74, y: 0.53 },
};

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scene = useIsShortWindow() ? SHORT_WINDOW_SCENE : ACCENT_SCENES.brand;
  const session = useSessionState();
  const reason = session.status === 'signedOut' && session.reason;

  return (
    <ThemeScope scheme="light">
      <ScreenFrame>
        <Landscape scene={scene} aspectRatio={width / height} />
        <Entrance style={styles.brand}>
          <PillarRing size={64} isAnimated />
          <Text variant="display" role="heading" style={styles.name}>
            Tercet
          </Text>
          <Text variant="quote" maxFontSizeMultiplier={1.2} style={styles.tagline}>
            Train. Reflect. Be still.
          </Text>
        </Entrance>
        <Column gap={12} style={{ padding: GUTTER, paddingBottom: insets.bottom + 20 }}>
          <Button
            variant="outlined"
            color="brand"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Text variant="caption" maxFontSizeMultiplier={1.4} color="surface" isCentered>
            {reason ? REASON_MESSAGES[reason] : 'New here? The same button gets you started.'}
          </Text>
        </Column>
      </ScreenFrame>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1, gap: 8, paddingHorizontal: GUTTER, paddingTop: 48 },
  name: { fontSize: 52, lineHeight: 64 },
  tagline: { fontSize: 20, lineHeight: 28 },
});
