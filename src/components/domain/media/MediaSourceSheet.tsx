import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { PermissionNotice } from '@/components/domain/status/PermissionNotice';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { MediaSource, PickResult } from '@/services/mediaPicker';
import { useTheme } from '@/theme/ThemeScope';

const SOURCES = [
  { source: 'camera', title: 'Use the camera', icon: 'camera-outline' },
  { source: 'library', title: 'Choose from library', icon: 'images-outline' },
] as const;

interface MediaSourceSheetProps<Media> {
  title: string;
  hint?: string;
  pickMedia: (source: MediaSource) => Promise<PickResult<Media>>;
  /** Called after `onClose`. */
  onPicked: (media: Media) => void;
  onClose: () => void;
}

/** Offers the camera and the library, and explains a denied permission or an unreadable file. */
export function MediaSourceSheet<Media>({
  title,
  hint,
  pickMedia,
  onPicked,
  onClose,
}: MediaSourceSheetProps<Media>) {
  const { colors } = useTheme();
  const [busySource, setBusySource] = useState<MediaSource | null>(null);
  const [failure, setFailure] = useState<'permissionDenied' | 'error' | null>(null);

  async function openPicker(source: MediaSource) {
    if (busySource) {
      return;
    }
    setBusySource(source);
    setFailure(null);
    try {
      const result = await pickMedia(source);
      if (result.status === 'picked') {
        onClose();
        onPicked(result.media);
      } else if (result.status === 'permissionDenied') {
        setFailure(result.status);
      }
    } catch {
      setFailure('error');
    }
    setBusySource(null);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {hint !== undefined && <Text color="foregroundMuted">{hint}</Text>}
      {failure === 'permissionDenied' && (
        <PermissionNotice message="Tercet isn’t allowed to use the camera. Allow it in your phone’s settings, or choose from your library." />
      )}
      {failure === 'error' && (
        <ErrorText message="That couldn’t be opened. Try again, or choose another file." />
      )}
      <RowGroup>
        {SOURCES.map(({ source, title: sourceTitle, icon }) => (
          <ListRow
            key={source}
            leading={<IconTile icon={icon} />}
            title={sourceTitle}
            trailing={
              busySource === source ? <ActivityIndicator color={colors.accent} /> : undefined
            }
            onPress={() => openPicker(source)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
