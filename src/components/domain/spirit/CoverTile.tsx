import { View } from 'react-native';

import { Landscape } from '@/components/ui/Landscape';

import { getCoverScene } from './covers';

export function CoverTile({ trackId, size = 60 }: { trackId?: string; size?: number }) {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 4, overflow: 'hidden' }}>
      <Landscape scene={getCoverScene(trackId)} aspectRatio={1} />
    </View>
  );
}
