import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MediaSourceSheet } from '@/components/domain/media/MediaSourceSheet';
import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useServices } from '@/hooks/useServices';
import { describeExceededLimit, MAX_VIDEO_DURATION_SEC } from '@/rules/coaching/formVideo';
import type { PickedVideo } from '@/services/mediaPicker';

/** Picks a clip and opens its form. A clip over a limit is rejected here, before any upload. */
export function NewVideoButton() {
  const navigation = useNavigation();
  const { mediaPicker } = useServices();
  const { hasFeature, runWithFeature, upgradeSheet } = useFeatureGate('formVideos');
  const [isPicking, setIsPicking] = useState(false);
  const [exceededLimit, setExceededLimit] = useState<string>();
  const openPicker = () => setIsPicking(true);

  function handlePickedVideo(file: PickedVideo) {
    const description = describeExceededLimit(file);
    setExceededLimit(description);
    if (!description) {
      navigation.navigate('NewFormVideo', { file });
    }
  }

  return (
    <>
      <Button
        label="New video"
        icon={hasFeature ? 'videocam' : 'lock-closed'}
        variant={hasFeature ? 'filled' : 'outlined'}
        isCompact
        onPress={() => runWithFeature(openPicker)}
      />
      {isPicking && (
        <MediaSourceSheet
          title="Film one set"
          hint={`Up to ${MAX_VIDEO_DURATION_SEC} seconds. Film from the side at hip height, with your whole body in view.`}
          pickMedia={(source) => mediaPicker.pickVideo(source, MAX_VIDEO_DURATION_SEC)}
          onPicked={handlePickedVideo}
          onClose={() => setIsPicking(false)}
        />
      )}
      {exceededLimit && (
        <ConfirmationSheet
          title="This clip can’t be sent"
          message={exceededLimit}
          confirmLabel="Choose another"
          isDestructive={false}
          onConfirm={openPicker}
          onClose={() => setExceededLimit(undefined)}
        />
      )}
      {upgradeSheet}
    </>
  );
}
