import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { findLatestPair } from '@/rules/body/timeline';
import type { Photo } from '@/store/api/generated';

import { formatInterval, POSE_LABELS } from '../labels';
import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';

/** Leads to the comparison. It renders nothing until one pose has two photos. */
export function ComparisonCard({ photos }: { photos: Photo[] }) {
  const navigation = useNavigation();
  const pair = findLatestPair(photos);
  if (!pair) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title="Before and after"
        subtitle={`${POSE_LABELS[pair.after.pose]} · ${formatInterval(pair)}`}
        leading={
          <Row gap={2} aria-hidden>
            {[pair.before, pair.after].map(({ id, image }) => (
              <PhotoFrame key={id} width={34} style={styles.thumbnail}>
                <PhotoImage image={image} size="thumbnail" />
              </PhotoFrame>
            ))}
          </Row>
        }
        onPress={() =>
          navigation.navigate('PhotoComparison', { before: pair.before.id, after: pair.after.id })
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: 8 } });
