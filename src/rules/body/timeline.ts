import type { LocalDate, Photo, Pose } from '@/store/api/generated';

export const COLUMN_COUNT = 3;
const POSE_ORDER: Pose[] = ['front', 'side', 'back'];

export type PoseFilter = Pose | 'all';

export type TimelineItem =
  | { type: 'month'; key: string; date: LocalDate; photoCount: number }
  | { type: 'row'; key: string; photos: Photo[] };

export interface PhotoPair {
  before: Photo;
  after: Photo;
}

export function filterByPose(photos: readonly Photo[], filter: PoseFilter): Photo[] {
  return photos.filter(({ pose }) => filter === 'all' || pose === filter);
}

/** Lays `photos`, latest first, out as a heading and grid rows for each month. */
export function buildTimeline(photos: readonly Photo[]): TimelineItem[] {
  const photosByMonth = new Map<string, Photo[]>();
  for (const photo of photos) {
    const month = photo.takenOn.slice(0, 'yyyy-MM'.length);
    photosByMonth.set(month, [...(photosByMonth.get(month) ?? []), photo]);
  }

  const items: TimelineItem[] = [];
  for (const [month, monthPhotos] of photosByMonth) {
    items.push({ type: 'month', key: month, date: `${month}-01`, photoCount: monthPhotos.length });
    for (let index = 0; index < monthPhotos.length; index += COLUMN_COUNT) {
      const rowPhotos = monthPhotos.slice(index, index + COLUMN_COUNT);
      items.push({ type: 'row', key: `${month}/${index}`, photos: rowPhotos });
    }
  }
  return items;
}

/**
 * Pairs `photo` with the earliest photo of its pose, or with the latest if it is the earliest
 * itself. `photos` run latest first.
 */
export function findPairWith(photos: readonly Photo[], photo: Photo): PhotoPair | undefined {
  const candidates = filterByPose(photos, photo.pose);
  const before = candidates.at(-1);
  const after = before?.id === photo.id ? candidates[0] : photo;
  return before && after && before.id !== after.id ? { before, after } : undefined;
}

/** Returns the pair of the latest photo that has one. */
export function findLatestPair(photos: readonly Photo[]): PhotoPair | undefined {
  const latest = photos.find((photo) => findPairWith(photos, photo));
  return latest && findPairWith(photos, latest);
}

/** Lists the photos that can take `side` of `pair` and keep its order, starting from that side's end. */
export function listAlternatives(
  photos: readonly Photo[],
  pair: PhotoPair,
  side: keyof PhotoPair,
): Photo[] {
  const latestFirst = filterByPose(photos, pair.before.pose);
  const candidates = side === 'after' ? latestFirst : latestFirst.reverse();
  const opposite = side === 'after' ? pair.before : pair.after;
  return candidates.slice(
    0,
    candidates.findIndex(({ id }) => id === opposite.id),
  );
}

/** Returns `photos` latest first, and within a date as front, side and back. */
export function sortPhotos(photos: readonly Photo[]): Photo[] {
  return [...photos].sort(
    (first, second) =>
      Date.parse(second.takenOn) - Date.parse(first.takenOn) ||
      POSE_ORDER.indexOf(first.pose) - POSE_ORDER.indexOf(second.pose) ||
      (first.id < second.id ? 1 : -1),
  );
}
