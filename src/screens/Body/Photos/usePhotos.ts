import { useStoredValueQuery } from '@/hooks/useStoredValue';
import { PHOTOS_KEY, useRefreshPhotosQuery } from '@/store/body/photos';

/** Returns the stored timeline, which is undefined until a first load, and keeps it current. */
export function usePhotos() {
  const { error, isFetching, refetch } = useRefreshPhotosQuery();
  const storedQuery = useStoredValueQuery(PHOTOS_KEY);
  return {
    photos: storedQuery.value ?? undefined,
    error: isFetching ? undefined : (storedQuery.error ?? error),
    refreshPhotos: refetch,
  };
}
