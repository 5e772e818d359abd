import { listProgressPoints, type ProgressPoint } from '@/rules/training/progress';
import type { Exercise } from '@/store/api/generated';
import { useListRecentPerformancesQuery } from '@/store/training/queries';

export function useProgressPoints({ id, loadType }: Exercise): ProgressPoint[] {
  // A recycled list row must not draw the `data` of its previous exercise.
  const { currentData: performances = [] } = useListRecentPerformancesQuery(id);
  return listProgressPoints(performances, loadType);
}
