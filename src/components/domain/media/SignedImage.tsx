import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { Image as ImageUrls } from '@/store/api/generated';
import { selectIsOffline } from '@/store/sync/syncSlice';

interface SignedImageProps {
  image: ImageUrls;
  size: 'thumbnail' | 'full';
  contentFit?: 'cover' | 'contain';
  /** Called when loading fails after `image.expiresAt`. The owner then fetches new URLs. */
  onExpired: () => void;
}

/** A signed path changes every half hour, but the file name that ends it does not. */
function createSource(apiUrl: string, image: ImageUrls, size: SignedImageProps['size']) {
  const path = size === 'full' ? image.url : image.thumbnailUrl;
  return { uri: apiUrl + path, cacheKey: `${size}/${path.split('/').at(-1)}` };
}

/** A stored photo that fills its parent. The thumbnail is the fallback for an unavailable full size. */
export function SignedImage(props: SignedImageProps) {
  const { image, size, contentFit = 'cover', onExpired } = props;
  const { apiUrl } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const [failure, setFailure] = useState<{ uri: string; isOffline: boolean } | null>(null);
  const source = createSource(apiUrl, image, size);

  function handleError() {
    setFailure({ uri: source.uri, isOffline });
    if (Date.parse(image.expiresAt) <= Date.now()) {
      onExpired();
    }
  }

  // A new URL or a change of connection starts another attempt.
  if (failure?.uri === source.uri && failure.isOffline === isOffline) {
    return size === 'full' ? (
      <SignedImage {...props} size="thumbnail" />
    ) : (
      <View accessible role="img" aria-label="Photo not loaded" style={styles.failure}>
        <Icon name="cloud-offline-outline" color="foregroundSubtle" />
      </View>
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={source.cacheKey}
      cachePolicy="memory-disk"
      placeholder={size === 'full' ? createSource(apiUrl, image, 'thumbnail') : undefined}
      placeholderContentFit={contentFit}
      contentFit={contentFit}
      accessibilityLabel=""
      onLoad={() => setFailure(null)}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
