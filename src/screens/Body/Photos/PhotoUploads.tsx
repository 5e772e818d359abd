import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { UploadRow } from '@/components/domain/media/UploadRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatDate } from '@/rules/format';
import type { QueuedUpload } from '@/store/media/uploadsSlice';

import { POSE_LABELS } from '../labels';
import { PhotoFrame } from './PhotoFrame';

export function PhotoUploads({ uploads }: { uploads: QueuedUpload<'progressPhoto'>[] }) {
  return (
    <RowGroup label="On this phone">
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          title={`${POSE_LABELS[upload.details.pose]} · ${formatDate(upload.details.takenOn, 'short')}`}
          leading={
            <PhotoFrame width={48}>
              <Image
                source={upload.uri}
                cachePolicy="memory"
                accessibilityLabel=""
                style={StyleSheet.absoluteFill}
              />
            </PhotoFrame>
          }
        />
      ))}
    </RowGroup>
  );
}
