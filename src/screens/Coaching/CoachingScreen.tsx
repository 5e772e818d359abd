import { StyleSheet } from 'react-native';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { createPagingProps } from '@/components/domain/layout/pagingProps';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { UploadRow } from '@/components/domain/media/UploadRow';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { FormVideoRow } from '@/components/domain/video/FormVideoRow';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useCachedPages } from '@/hooks/useCachedResponse';
import { useAppSelector } from '@/hooks/useStore';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import {
  FIRST_VIDEO_PAGE_KEY,
  useGetCoachingQuery,
  useListFormVideoPagesInfiniteQuery,
} from '@/store/coaching/coachingApi';
import { createUploadsSelector } from '@/store/media/uploadsSlice';

import { CoachCard } from './CoachCard';
import { ConciergeRow } from './ConciergeRow';
import { NewVideoButton } from './NewVideoButton';

const selectVideoUploads = createUploadsSelector('formVideo');

export function CoachingScreen({ navigation }: ScreenProps<'Coaching'>) {
  const { getExercise } = useTrainingContext();
  const uploads = useAppSelector(selectVideoUploads);
  const coachingQuery = useGetCoachingQuery();
  const query = useListFormVideoPagesInfiniteQuery();
  const videos = useCachedPages(FIRST_VIDEO_PAGE_KEY, query.data?.pages)?.flatMap(
    ({ items }) => items,
  );
  const refetchQueries = () => Promise.all([coachingQuery.refetch(), query.refetch()]);

  return (
    <RowListScreen
      header={<OnlineTopBar />}
      data={videos ?? []}
      renderRow={(video) => (
        <FormVideoRow
          video={video}
          subtitle={video.feedback ?? video.question}
          onPress={() => navigation.navigate('FormVideo', { videoId: video.id })}
        />
      )}
      {...createPagingProps(query)}
      onRefresh={refetchQueries}
    >
      <ScreenTitle title="Coaching" />
      <CoachCard />
      <ConciergeRow />
      <Row gap={8} style={styles.heading}>
        <Text variant="cardTitle" role="heading">
          Form videos
        </Text>
        <NewVideoButton />
      </Row>
      {uploads.length > 0 && (
        <RowGroup>
          {uploads.map((upload) => (
            <UploadRow
              key={upload.id}
              upload={upload}
              title={getExercise(upload.details.exerciseId).name}
              leading={<IconTile icon="cloud-upload-outline" color="physical" />}
            />
          ))}
        </RowGroup>
      )}
      <QueryStatus
        query={{
          error: query.error ?? coachingQuery.error,
          isFetching: query.isFetching,
          refetch: refetchQueries,
        }}
        hasContent={videos !== undefined}
      />
      {videos?.length === 0 && uploads.length === 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="videocam" color="physical" />}
            title="No videos yet"
            subtitle="Film one set, and your coach’s feedback appears here."
          />
        </RowGroup>
      )}
    </RowListScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
