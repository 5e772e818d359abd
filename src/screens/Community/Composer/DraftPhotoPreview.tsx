import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { DraftPhoto } from '@/store/community/postDrafts';

import { PostPhotoFrame } from '../PostPhotoFrame';

export function DraftPhotoPreview({ photo }: { photo: DraftPhoto }) {
  const { files } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void files.findFileUri(photo.path).then(setUri), [files, photo.path]);
  return (
    <PostPhotoFrame photo={photo} label="Your photo">
      <Image
        source={uri}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </PostPhotoFrame>
  );
}
