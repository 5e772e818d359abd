import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useShowToast } from '@/components/ui/ToastHost';
import { useTheme } from '@/theme/ThemeScope';

import { useDownload } from '../useDownload';

export function DownloadButton({ audioSessionId }: { audioSessionId: string }) {
  const { colors } = useTheme();
  const showToast = useShowToast();
  const { isDownloaded, isDownloading, startDownload } = useDownload(audioSessionId);
  if (isDownloading) {
    return <ActivityIndicator aria-label="Downloading" color={colors.foreground} />;
  }
  return (
    <IconButton
      icon={isDownloaded ? 'checkmark-circle' : 'arrow-down-circle-outline'}
      label={isDownloaded ? 'Downloaded' : 'Download'}
      onPress={
        isDownloaded
          ? () => showToast({ message: 'This plays without a connection.' })
          : startDownload
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -10 } });
