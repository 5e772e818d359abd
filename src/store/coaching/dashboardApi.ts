import { CURSOR_PAGING } from '../api/baseApi';
import { generatedApi, type WorkoutPage } from '../api/generated';

const QUERY = { providesTags: ['dashboard'] } as const;
const MUTATION = { invalidatesTags: ['dashboard'] } as const;

const dashboardApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getCoachDashboard: QUERY,
      getCoachedMember: QUERY,
      getCoachedWorkout: QUERY,
      listPendingFormVideos: QUERY,
      getCoachedFormVideo: QUERY,
      listEscalations: QUERY,
      getEscalation: QUERY,
      listReportedContent: QUERY,
      assignRoutine: MUTATION,
      saveFormFeedback: MUTATION,
      replyToEscalation: MUTATION,
      resolveEscalation: { invalidatesTags: ['dashboard', 'notifications'] },
      moderateContent: MUTATION,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listCoachedWorkoutPages: build.infiniteQuery<WorkoutPage, string, { cursor?: string }>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: memberId, pageParam }) => ({
          url: `/coach/members/${memberId}/workouts`,
          params: pageParam,
        }),
        ...QUERY,
      }),
    }),
  });

/** For queries of members' own activity, which sends no live event to the coach. */
export const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };

export const {
  useAssignRoutineMutation,
  useGetCoachDashboardQuery,
  useGetCoachedFormVideoQuery,
  useGetCoachedMemberQuery,
  useGetCoachedWorkoutQuery,
  useGetEscalationQuery,
  useListCoachedWorkoutPagesInfiniteQuery,
  useListEscalationsQuery,
  useListPendingFormVideosQuery,
  useListReportedContentQuery,
  useModerateContentMutation,
  useReplyToEscalationMutation,
  useResolveEscalationMutation,
  useSaveFormFeedbackMutation,
} = dashboardApi;
