import { FormVideoRow } from '@/components/domain/video/FormVideoRow';
import type { ScreenProps } from '@/navigation/routes';
import type { FormVideo } from '@/store/api/generated';
import { useListPendingFormVideosQuery } from '@/store/coaching/dashboardApi';

import { MessageExcerpt } from './MessageExcerpt';
import { QueueScreen } from './QueueScreen';

export function VideoQueueScreen({ navigation }: ScreenProps<'VideoQueue'>) {
  const query = useListPendingFormVideosQuery();
  return (
    <QueueScreen<FormVideo>
      query={query}
      title="Form videos"
      overline="Oldest first"
      accent="spirit"
      emptyMessage="Videos from your members wait here for your feedback."
      getKey={({ id }) => id}
      getQueuedAt={({ createdAt }) => createdAt}
      renderRow={(video) => (
        <FormVideoRow
          video={video}
          subtitle={video.member.displayName}
          onPress={() => navigation.navigate('VideoReview', { videoId: video.id })}
        >
          {video.question ? <MessageExcerpt text={video.question} /> : null}
        </FormVideoRow>
      )}
    />
  );
}
