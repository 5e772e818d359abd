import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';

import type { Photo } from '@/store/api/generated';

import { describePhoto } from '../labels';
import { PhotoImage } from './PhotoImage';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Shows one photo per page, and loads only that one and its neighbors. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const listRef = useRef<FlatList<Photo>>(null);
  const pageOffsetRef = useRef(index * width);

  // Scrolls to an index that changed by any means but a swipe, which this must not interrupt.
  useEffect(() => {
    if (pageOffsetRef.current !== index * width) {
      pageOffsetRef.current = index * width;
      listRef.current?.scrollToOffset({ offset: index * width, animated: false });
    }
  }, [index, width]);

  function handleScroll({ contentOffset }: NativeScrollEvent) {
    const nearestIndex = Math.round(contentOffset.x / width);
    if (pageOffsetRef.current !== nearestIndex * width) {
      pageOffsetRef.current = nearestIndex * width;
      onIndexChange(nearestIndex);
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={photos}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={index}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: itemIndex * width,
      })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ flex: 1 }}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      renderItem={({ item }) => (
        <View accessible role="img" aria-label={describePhoto(item)} style={{ width, height }}>
          <PhotoImage image={item.image} size="full" contentFit="contain" />
        </View>
      )}
    />
  );
}
