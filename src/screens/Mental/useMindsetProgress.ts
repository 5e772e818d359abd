import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/rules/format';
import { useListMindsetResponsesQuery } from '@/store/journal/queries';
import { selectCatalog } from '@/store/member/selectors';

/** The catalog's exercises, each with its latest response. */
export function useMindsetProgress() {
  const { mindsetExercises } = useAppSelector(selectCatalog);
  const query = useListMindsetResponsesQuery();
  const exercises = mindsetExercises.map((exercise) => ({
    ...exercise,
    response: query.data?.find(({ exerciseId }) => exerciseId === exercise.id),
  }));
  const answeredCount = exercises.filter(({ response }) => response).length;
  const summary = query.data
    ? `${answeredCount} of ${exercises.length} answered`
    : formatCount(exercises.length, 'exercise');
  return { query, exercises, answeredCount, summary };
}
