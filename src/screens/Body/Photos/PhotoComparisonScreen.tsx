import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyView } from '@/components/ui/EmptyView';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/navigation/routes';
import { formatChange } from '@/rules/body/measures';
import { listAlternatives, type PhotoPair } from '@/rules/body/timeline';
import { formatDate } from '@/rules/format';
import { GUTTER } from '@/theme/metrics';

import { describePhoto, formatInterval, POSE_LABELS } from '../labels';
import { PhotoOption } from './PhotoOption';
import { usePhotos } from './usePhotos';
import { useWeightLookup } from './useWeightLookup';

const SIDES = [
  { side: 'before', title: 'Before' },
  { side: 'after', title: 'After' },
] as const;

export function PhotoComparisonScreen({ navigation, route }: ScreenProps<'PhotoComparison'>) {
  const { photos = [] } = usePhotos();
  const { findWeight, unit } = useWeightLookup();
  const [activeSide, setActiveSide] = useState<keyof PhotoPair>('before');
  const before = photos.find(({ id }) => id === route.params.before);
  const after = photos.find(({ id }) => id === route.params.after);
  if (!before || !after) {
    return (
      <Screen header={<TopBar />}>
        <EmptyView title="A photo was deleted" message="Go back to compare two others." />
      </Screen>
    );
  }

  const pair = { before, after };
  const weights = { before: findWeight(before), after: findWeight(after) };
  const stats = [{ label: 'Time between', value: formatInterval(pair) }];
  if (weights.before && weights.after) {
    stats.push({
      label: 'Weight',
      value: formatChange(weights.after.value - weights.before.value, unit),
    });
  }

  return (
    <Screen header={<TopBar />}>
      <ScreenTitle overline={POSE_LABELS[before.pose]} title="Before and after" />
      <Row role="radiogroup" aria-label="Photo to change" gap={0} style={styles.panes}>
        {SIDES.map(({ side, title }) => {
          const date = formatDate(pair[side].takenOn, 'medium');
          const weight = weights[side]?.label ?? 'No weight logged';
          return (
            <PhotoOption
              key={side}
              photo={pair[side]}
              size="full"
              label={`${title}: ${date}, ${weight}`}
              isSelected={side === activeSide}
              onPress={() => setActiveSide(side)}
              style={styles.pane}
            >
              <Text variant="row" isCentered>
                {date}
              </Text>
              <Text color="foregroundMuted" isCentered>
                {weight}
              </Text>
            </PhotoOption>
          );
        })}
      </Row>
      <StatRow stats={stats} />
      <Column gap={8}>
        <Column>
          <Text variant="row" role="heading">
            Choose the {activeSide} photo
          </Text>
          <Text variant="caption">Tap the other side above to change that one.</Text>
        </Column>
        <FlatList
          key={activeSide}
          horizontal
          showsHorizontalScrollIndicator={false}
          windowSize={3}
          data={listAlternatives(photos, pair, activeSide)}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
          renderItem={({ item }) => (
            <PhotoOption
              photo={item}
              size="thumbnail"
              label={describePhoto(item)}
              isSelected={item.id === pair[activeSide].id}
              onPress={() => navigation.setParams({ [activeSide]: item.id })}
              style={styles.alternative}
            >
              <Text variant="caption" isCentered maxFontSizeMultiplier={1.5}>
                {formatDate(item.takenOn, 'medium')}
              </Text>
            </PhotoOption>
          )}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'flex-start', marginHorizontal: -4 },
  pane: { flex: 1 },
  strip: { marginHorizontal: -GUTTER },
  stripContent: { paddingHorizontal: GUTTER - 4 },
  alternative: { width: 92 },
});
