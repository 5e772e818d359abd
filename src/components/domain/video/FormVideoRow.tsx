import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AgeText } from '@/components/domain/community/AgeText';
import { formatClock } from '@/rules/format';
import type { FormVideo, FormVideoStatus } from '@/store/api/generated';
import { toTint } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { StatusLabel, type StatusLabelProps } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';

const STATUS_LABELS: Record<FormVideoStatus, StatusLabelProps> = {
  pending: { label: 'Pending', icon: 'time-outline', color: 'achievement' },
  reviewed: { label: 'Reviewed', icon: 'checkmark-circle', color: 'brand' },
};

/** The server has no name for a custom exercise that has not synced yet. */
export function getVideoTitle({ exerciseName }: FormVideo): string {
  return exerciseName || 'Form video';
}

interface FormVideoRowProps {
  video: FormVideo;
  subtitle?: string;
  onPress: () => void;
  /** Goes between the subtitle and the status. */
  children?: ReactNode;
}

export function FormVideoRow({ video, children, ...rowProps }: FormVideoRowProps) {
  const backgroundColor = toTint(useTheme().colors.physical);
  const tile = (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name="play" size={20} color="physical" />
      <Text variant="captionStrong" color="physical" allowFontScaling={false}>
        {formatClock(video.durationSec)}
      </Text>
    </View>
  );
  return (
    <ListRow leading={tile} title={getVideoTitle(video)} maxLineCount={2} {...rowProps}>
      {children}
      <VideoStatusLine video={video} />
    </ListRow>
  );
}

export function VideoStatusLine({ video }: { video: FormVideo }) {
  return (
    <Row gap={8} style={styles.status}>
      <StatusLabel {...STATUS_LABELS[video.status]} />
      <AgeText instant={video.createdAt} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: 52, height: 60, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  status: { flexWrap: 'wrap', rowGap: 0 },
});
