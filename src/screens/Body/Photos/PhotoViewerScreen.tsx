import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/navigation/routes';
import { filterByPose, findPairWith } from '@/rules/body/timeline';
import { formatDate } from '@/rules/format';
import { SECTION_GAP } from '@/theme/metrics';
import { ThemeScope } from '@/theme/ThemeScope';

import { POSE_LABELS } from '../labels';
import { PhotoActions } from './PhotoActions';
import { PhotoPager } from './PhotoPager';
import { usePhotos } from './usePhotos';
import { useWeightLookup } from './useWeightLookup';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { filter, photoId } = route.params;
  const insets = useSafeAreaInsets();
  const { findWeight } = useWeightLookup();
  const { photos: allPhotos } = usePhotos();
  const photos = useMemo(() => filterByPose(allPhotos ?? [], filter), [allPhotos, filter]);
  const [selection, setSelection] = useState({ photoId, index: 0 });

  // When the selected photo leaves the list, the one that takes its index is shown.
  const foundIndex = photos.findIndex(({ id }) => id === selection.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, photos.length - 1);
  const photo = photos[index];

  function selectIndex(newIndex: number) {
    const newPhoto = photos[newIndex];
    if (newPhoto) {
      setSelection({ photoId: newPhoto.id, index: newIndex });
    }
  }
  if (photo?.id !== selection.photoId || index !== selection.index) {
    selectIndex(index);
  }

  const isEmpty = allPhotos !== undefined && photos.length === 0;
  useEffect(() => {
    if (isEmpty) {
      navigation.popTo('ProgressPhotos');
    }
  }, [isEmpty, navigation]);

  return (
    <ThemeScope scheme="dark">
      <ScreenFrame>
        <TopBar
          exit="close"
          actions={
            photo && (
              <Text variant="label" color="foregroundMuted" isTabular>
                {(index + 1).toLocaleString()} of {photos.length.toLocaleString()}
              </Text>
            )
          }
        />
        {photo && (
          <>
            <PhotoPager photos={photos} index={index} onIndexChange={selectIndex} />
            <Column gap={8} style={[styles.footer, { paddingBottom: insets.bottom + SECTION_GAP }]}>
              <Row>
                <IconButton
                  icon="chevron-back"
                  label="Newer photo"
                  isDisabled={index === 0}
                  onPress={() => selectIndex(index - 1)}
                />
                <Column isFlexible aria-live="polite">
                  <Text variant="cardTitle" role="heading" isCentered>
                    {formatDate(photo.takenOn, 'medium')}
                  </Text>
                  <Text color="foregroundMuted" isCentered>
                    {[POSE_LABELS[photo.pose], findWeight(photo)?.label]
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                </Column>
                <IconButton
                  icon="chevron-forward"
                  label="Older photo"
                  isDisabled={index === photos.length - 1}
                  onPress={() => selectIndex(index + 1)}
                />
              </Row>
              <PhotoActions photo={photo} pair={findPairWith(photos, photo)} />
            </Column>
          </>
        )}
      </ScreenFrame>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: 12, paddingTop: 12 } });
