import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AgeText } from '@/components/domain/community/AgeText';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { RemoteRecordScreen } from '@/components/domain/layout/RemoteRecordScreen';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { FormVideoDetails } from '@/components/domain/video/FormVideoDetails';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Monogram } from '@/components/ui/Monogram';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';
import type { FormVideo } from '@/store/api/generated';
import { useDeleteFormVideoMutation, useGetFormVideoQuery } from '@/store/coaching/coachingApi';

const MISSING = {
  title: 'This video is gone',
  message: 'It was deleted, along with its feedback.',
};

export function FormVideoScreen({ navigation, route }: ScreenProps<'FormVideo'>) {
  const id = route.params.videoId;
  const query = useGetFormVideoQuery({ id });
  const runRequest = useRequestToast();
  const [deleteFormVideo] = useDeleteFormVideoMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteVideo() {
    await deleteFormVideo({ id }).unwrap();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const deleteButton = (
    <IconButton icon="trash-outline" label="Delete" onPress={() => setIsConfirming(true)} />
  );
  return (
    <RemoteRecordScreen query={query} missing={MISSING}>
      {(video) => (
        <Screen header={<OnlineTopBar actions={deleteButton} />} onRefresh={query.refetch}>
          <FormVideoDetails video={video} overline="Form video" onReload={query.refetch} />
          <Feedback video={video} />
          {isConfirming && (
            <ConfirmationSheet
              title="Delete this video?"
              message="The clip and any feedback are removed, for you and for your coach."
              confirmLabel="Delete video"
              onConfirm={() => runRequest(deleteVideo, 'Video deleted')}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </Screen>
      )}
    </RemoteRecordScreen>
  );
}

function Feedback({ video }: { video: FormVideo }) {
  const { feedback, reviewedAt, reviewerName = 'Your coach' } = video;
  if (!reviewedAt) {
    return (
      <Notice
        icon="time-outline"
        message="No feedback yet. You’ll hear when your coach has reviewed it."
      />
    );
  }
  return (
    <Card style={styles.feedback}>
      <Row>
        <Monogram name={reviewerName} size={40} />
        <Column isFlexible>
          <Text variant="row">{reviewerName}</Text>
          <AgeText instant={reviewedAt} />
        </Column>
      </Row>
      <Text selectable>{feedback}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ feedback: { gap: 12 } });
