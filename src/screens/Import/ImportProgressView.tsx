import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyView } from '@/components/ui/EmptyView';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { PickedDocument } from '@/services/documentPicker';
import { useTheme } from '@/theme/ThemeScope';

interface ImportProgressViewProps {
  file: PickedDocument;
  /** The uploaded share of `file`, from 0 to 1. */
  fraction: number;
  task: string;
}

export function ImportProgressView({ file, fraction, task }: ImportProgressViewProps) {
  const { colors } = useTheme();
  useKeepAwake();
  return (
    <Screen header={<TopBar />}>
      <Column isFlexible gap={12} style={styles.content}>
        <EmptyView title={task} message={file.name} />
        <ProgressBar label="Upload" fraction={fraction} />
        <Row gap={8} style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="caption" isTabular>
            {fraction < 1 ? `Uploading, ${Math.round(fraction * 100)}%` : 'Going through your sets'}
          </Text>
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: 16, paddingBottom: 80 },
  status: { flexWrap: 'wrap', justifyContent: 'center' },
});
