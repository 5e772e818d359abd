import { useStoredValue } from '@/hooks/useStoredValue';
import { PHOTOS_KEY, useRefreshPhotosQuery } from '@/store/body/photos';

/** Returns the stored timeline, which is undefined until a first load, and keeps it current. */
export function usePhotos() {
  const { error, isFetching, refetch } = useRefreshPhotosQuery();
  return {
    photos: useStoredValue(PHOTOS_KEY) ?? undefined,
    error: isFetching ? undefined : error,
    refreshPhotos: refetch,
  };
}
