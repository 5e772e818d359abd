import { UploadRow } from '@/components/domain/media/UploadRow';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import type { QueuedPurpose } from '@/store/media/definitions';
import type { QueuedUpload } from '@/store/media/uploadsSlice';

const PURPOSES: Record<QueuedPurpose, { label: string; icon: IconName }> = {
  progressPhoto: { label: 'Progress photo', icon: 'image-outline' },
  formVideo: { label: 'Form video', icon: 'videocam-outline' },
};

export function QueuedUploads({ uploads }: { uploads: QueuedUpload[] }) {
  return (
    <RowGroup label="Photos and videos">
      {uploads.map((upload) => {
        const { label, icon } = PURPOSES[upload.purpose];
        return (
          <UploadRow
            key={upload.id}
            upload={upload}
            title={label}
            leading={<IconTile icon={icon} color="physical" />}
          />
        );
      })}
    </RowGroup>
  );
}
