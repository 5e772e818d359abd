import { useAppSelector } from '@/hooks/useStore';
import { useListMindsetResponsesQuery } from '@/store/journal/queries';
import { selectCatalog } from '@/store/member/selectors';

/** The catalog's exercises, each with its latest response. */
export function useMindsetProgress() {
  const { mindsetExercises } = useAppSelector(selectCatalog);
  const { data: responses = [] } = useListMindsetResponsesQuery();
  const exercises = mindsetExercises.map((exercise) => ({
    ...exercise,
    response: responses.find(({ exerciseId }) => exerciseId === exercise.id),
  }));
  const answeredCount = exercises.filter(({ response }) => response).length;
  return { exercises, answeredCount, summary: `${answeredCount} of ${exercises.length} answered` };
}
