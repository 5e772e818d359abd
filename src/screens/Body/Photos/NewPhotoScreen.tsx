import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DiscardGuard } from '@/components/domain/layout/DiscardGuard';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { enqueueUpload } from '@/store/media/uploads';
import { selectLocalDate } from '@/store/member/selectors';
import { CARD_RADIUS, GUTTER } from '@/theme/metrics';

import { PhotoFields } from './PhotoFields';

/** The height of the bars, the fields and the button, which the preview leaves in view. */
const CONTROLS_HEIGHT = 420;
const MIN_PREVIEW_HEIGHT = 200;

export function NewPhotoScreen({ route }: ScreenProps<'NewPhoto'>) {
  const { file, pose } = route.params;
  const { width, height } = useWindowDimensions();
  const today = useAppSelector(selectLocalDate);
  const { runSave, isSaving } = useSave();
  const [details, setDetails] = useState({ pose, takenOn: today });
  const [isSaved, setIsSaved] = useState(false);
  const scale = Math.min(
    (width - 2 * GUTTER) / file.width,
    Math.max(height - CONTROLS_HEIGHT, MIN_PREVIEW_HEIGHT) / file.height,
  );
  const queuePhoto = () =>
    runSave(enqueueUpload('progressPhoto', file, details), () => setIsSaved(true));

  return (
    <Screen
      header={
        <TopBar exit="close">
          <Text variant="cardTitle" role="heading" style={styles.title}>
            New photo
          </Text>
        </TopBar>
      }
      footer={<Button label="Save photo" isBusy={isSaving || isSaved} onPress={queuePhoto} />}
    >
      <Image
        source={file.uri}
        cachePolicy="memory"
        accessible
        accessibilityLabel="Your new photo"
        style={[styles.preview, { width: file.width * scale, height: file.height * scale }]}
      />
      <PhotoFields details={details} onChange={setDetails} />
      <DiscardGuard hasChanges isSaved={isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: 40 },
  preview: { alignSelf: 'center', borderRadius: CARD_RADIUS },
});
