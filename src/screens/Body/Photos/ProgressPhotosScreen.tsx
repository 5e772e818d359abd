import { useMemo, useState } from 'react';

import { MediaSourceSheet } from '@/components/domain/media/MediaSourceSheet';
import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { ErrorView } from '@/components/domain/status/ErrorView';
import { Button } from '@/components/ui/Button';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EmptyView } from '@/components/ui/EmptyView';
import { ListScreen } from '@/components/ui/ListScreen';
import { Notice } from '@/components/ui/Notice';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { buildTimeline, filterByPose, type PoseFilter } from '@/rules/body/timeline';
import { createUploadsSelector } from '@/store/media/uploadsSlice';
import { selectIsOffline } from '@/store/sync/syncSlice';

import { BodyHeader } from '../BodyHeader';
import { POSE_LABELS } from '../labels';
import { ComparisonCard } from './ComparisonCard';
import { PhotoUploads } from './PhotoUploads';
import { MonthHeading, PhotoRow, TimelineSkeleton } from './TimelineItems';
import { usePhotos } from './usePhotos';

const FILTER_LABELS: Record<PoseFilter, string> = { all: 'All', ...POSE_LABELS };

/** Keeps the thumbnails that load ahead of the viewport to about one row. */
const DRAW_DISTANCE = 120;

const selectPhotoUploads = createUploadsSelector('progressPhoto');

export function ProgressPhotosScreen({ navigation }: ScreenProps<'ProgressPhotos'>) {
  const { mediaPicker } = useServices();
  const { hasFeature, runWithFeature, upgradeSheet } = useFeatureGate('progressPhotos');
  const { photos, error, refreshPhotos } = usePhotos();
  const uploads = useAppSelector(selectPhotoUploads);
  const isOffline = useAppSelector(selectIsOffline);
  const [filter, setFilter] = useState<PoseFilter>('all');
  const [isPicking, setIsPicking] = useState(false);
  const visiblePhotos = useMemo(() => filterByPose(photos ?? [], filter), [photos, filter]);
  const items = useMemo(() => buildTimeline(visiblePhotos), [visiblePhotos]);

  const isEmpty = photos !== undefined && items.length === 0 && uploads.length === 0;
  const addPhoto = () => runWithFeature(() => setIsPicking(true));

  return (
    <>
      <ListScreen
        header={<BodyHeader addLabel="Add photo" onAdd={isEmpty ? undefined : addPhoto} />}
        onRefresh={refreshPhotos}
        data={items}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'month' ? (
            <MonthHeading date={item.date} photoCount={item.photoCount} />
          ) : (
            <PhotoRow
              photos={item.photos}
              onOpen={(photoId) => navigation.navigate('PhotoViewer', { photoId, filter })}
            />
          )
        }
      >
        <ScreenTitle title="Progress photos" description="Only you can see these." />
        {uploads.length > 0 && <PhotoUploads uploads={uploads} />}
        {!photos &&
          (error ? <ErrorView error={error} onRetry={refreshPhotos} /> : <TimelineSkeleton />)}
        {photos && error && !isOffline && (
          <Notice
            message="Your timeline couldn’t be updated."
            actions={<Button variant="text" label="Retry" onPress={refreshPhotos} />}
          />
        )}
        {(items.length > 0 || filter !== 'all') && (
          <SingleChoiceChips
            label="Pose filter"
            options={FILTER_LABELS}
            value={filter}
            onChange={setFilter}
          />
        )}
        <ComparisonCard photos={visiblePhotos} />
        {photos?.length === 0 && uploads.length > 0 && (
          <EmptyView
            title="Your timeline starts here"
            message="Photos appear by month once they have uploaded."
          />
        )}
        {isEmpty && (
          <EmptyView
            title={filter === 'all' ? 'No photos yet' : `No ${filter} photos yet`}
            message="A photo every few weeks shows the change that a mirror misses."
            action={
              <Button
                label="Add photo"
                icon={hasFeature ? 'camera-outline' : 'lock-closed-outline'}
                onPress={addPhoto}
              />
            }
          />
        )}
      </ListScreen>
      {isPicking && (
        <MediaSourceSheet
          title="Add a photo"
          hint="The same spot, light and distance each time make change easier to see."
          pickMedia={(source) => mediaPicker.pickPhoto(source)}
          onPicked={(file) =>
            navigation.navigate('NewPhoto', { file, pose: filter === 'all' ? 'front' : filter })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
      {upgradeSheet}
    </>
  );
}
