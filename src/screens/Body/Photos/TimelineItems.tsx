import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLUMN_COUNT } from '@/rules/body/timeline';
import { formatCount, formatDate } from '@/rules/format';
import type { LocalDate, Photo } from '@/store/api/generated';

import { describePhoto, POSE_LABELS } from '../labels';
import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';

const COLUMN_INDEXES = Array.from({ length: COLUMN_COUNT }, (_, index) => index);

export function MonthHeading({ date, photoCount }: { date: LocalDate; photoCount: number }) {
  return (
    <Row style={styles.heading}>
      <Text variant="cardTitle" role="heading">
        {formatDate(date, 'month')}
      </Text>
      <Text variant="caption">{formatCount(photoCount, 'photo')}</Text>
    </Row>
  );
}

export function PhotoRow({
  photos,
  onOpen,
}: {
  photos: Photo[];
  onOpen: (photoId: string) => void;
}) {
  return (
    <Row gap={8} style={styles.row}>
      {/* Keyed by column, so that the list can recycle a row's views. */}
      {COLUMN_INDEXES.map((index) => {
        const photo = photos[index];
        return photo ? (
          <Touchable
            key={index}
            aria-label={describePhoto(photo)}
            onPress={() => onOpen(photo.id)}
            style={styles.cell}
          >
            <PhotoFrame>
              <PhotoImage image={photo.image} size="thumbnail" />
            </PhotoFrame>
            <Text variant="caption">
              <Text variant="captionStrong">{formatDate(photo.takenOn, 'short')}</Text>{' '}
              {POSE_LABELS[photo.pose]}
            </Text>
          </Touchable>
        ) : (
          <View key={index} style={styles.cell} />
        );
      })}
    </Row>
  );
}

export function TimelineSkeleton() {
  const row = (
    <Row gap={8}>
      {COLUMN_INDEXES.map((index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock height={144} borderRadius={12} />
          <SkeletonBlock width="70%" height={12} />
        </View>
      ))}
    </Row>
  );
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={16}>
      <SkeletonBlock width="45%" height={28} />
      {row}
      {row}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexWrap: 'wrap',
    rowGap: 0,
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: 12,
    paddingBottom: 8,
  },
  row: { alignItems: 'flex-start', paddingBottom: 12 },
  cell: { flex: 1, gap: 4 },
});
