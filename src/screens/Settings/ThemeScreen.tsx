import { StyleSheet } from 'react-native';

import { PillarRing } from '@/components/domain/pillars/PillarRing';
import { Card } from '@/components/ui/Card';
import { ChoiceTiles, type Choice } from '@/components/ui/ChoiceTiles';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import type { ThemePreference } from '@/services/appearance';
import { COLORS, type ColorScheme } from '@/theme/colors';
import { useThemePreference } from '@/theme/ThemePreferenceProvider';
import { ThemeScope } from '@/theme/ThemeScope';

export const THEME_CHOICES: Record<ThemePreference, Choice> = {
  system: { icon: 'phone-portrait-outline', label: 'System', description: 'Follows your phone' },
  light: { icon: 'sunny-outline', label: 'Light', description: 'Warm paper, day and night' },
  dark: { icon: 'moon-outline', label: 'Dark', description: 'Gentle in a dim room' },
};

export function ThemeScreen() {
  const { preference, changePreference } = useThemePreference();
  const schemes: ColorScheme[] = preference === 'system' ? ['light', 'dark'] : [preference];
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Theme" description="Your choice stays on this phone." />
      <Card style={styles.preview}>
        {schemes.map((scheme) => (
          <ThemeScope key={scheme} scheme={scheme}>
            <Column
              aria-hidden
              isFlexible
              gap={12}
              style={[styles.sample, { backgroundColor: COLORS[scheme].surface }]}
            >
              <PillarRing size={72} />
              <Text variant="cardTitle">Tercet</Text>
            </Column>
          </ThemeScope>
        ))}
      </Card>
      <ChoiceTiles
        role="radio"
        label="Theme"
        choices={THEME_CHOICES}
        isSelected={(choice) => choice === preference}
        onPress={changePreference}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  sample: { alignItems: 'center', paddingVertical: 28 },
});
