import type { PhotoPair, PoseFilter } from '@/rules/body/timeline';
import { BodyMetricEditorScreen } from '@/screens/Body/Metrics/BodyMetricEditorScreen';
import { BodyMetricsScreen } from '@/screens/Body/Metrics/BodyMetricsScreen';
import { NewPhotoScreen } from '@/screens/Body/Photos/NewPhotoScreen';
import { PhotoComparisonScreen } from '@/screens/Body/Photos/PhotoComparisonScreen';
import { PhotoViewerScreen } from '@/screens/Body/Photos/PhotoViewerScreen';
import { ProgressPhotosScreen } from '@/screens/Body/Photos/ProgressPhotosScreen';
import type { PickedPhoto } from '@/services/mediaPicker';
import type { BodyMetric, Pose } from '@/store/api/generated';

import { createScreenLayout, FADE_OPTIONS, RISE_OPTIONS, Stack } from '../Stack';

export type BodyRoutes = {
  ProgressPhotos: undefined;
  NewPhoto: { file: PickedPhoto; pose: Pose };
  PhotoViewer: { photoId: string; filter: PoseFilter };
  /** The id of the photo on each side. */
  PhotoComparison: Record<keyof PhotoPair, string>;
  BodyMetrics: undefined;
  BodyMetricEditor: { metric?: BodyMetric };
};

export const bodyScreens = (
  <Stack.Group screenLayout={createScreenLayout('physical')}>
    <Stack.Screen name="ProgressPhotos" component={ProgressPhotosScreen} />
    <Stack.Screen name="NewPhoto" component={NewPhotoScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={FADE_OPTIONS} />
    <Stack.Screen name="PhotoComparison" component={PhotoComparisonScreen} />
    <Stack.Screen name="BodyMetrics" component={BodyMetricsScreen} />
    <Stack.Screen
      name="BodyMetricEditor"
      component={BodyMetricEditorScreen}
      options={RISE_OPTIONS}
    />
  </Stack.Group>
);
