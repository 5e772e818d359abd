import { readStoredValue, type StoredValueKey } from '@/database/storedValues';

import { generatedApi, type Leaderboard, type Team } from '../api/generated';
import type { AppThunk } from '../store';
import { saveStoredValue } from '../storedValues';

const LEADERBOARD_PAGE_SIZE = 50;

export const TEAMS_KEY: StoredValueKey<Team[]> = { scope: 'cache', name: 'teams' };

export const getLeaderboardKey = (teamId: string): StoredValueKey<Leaderboard> => ({
  scope: 'cache',
  name: `leaderboard/${teamId}`,
});

/** After a block, an offline start must not show that member in a stored ranking. */
export const deleteCachedLeaderboards =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    const teams = await database.runQuery((sql) => readStoredValue(sql, TEAMS_KEY));
    for (const { id } of teams ?? []) {
      await dispatch(saveStoredValue(getLeaderboardKey(id), null));
    }
  };

const leaderboardApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listLeaderboardPages: build.infiniteQuery<Leaderboard, string, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
      query: ({ queryArg: teamId, pageParam: offset }) => ({
        url: `/teams/${teamId}/leaderboard`,
        params: { offset, limit: LEADERBOARD_PAGE_SIZE },
      }),
      providesTags: (_result, _error, teamId) => [{ type: 'leaderboard', id: teamId }],
    }),
  }),
});

/** The editor starts from the leaderboard's team, which must not wait for the refetch. */
const updateCachedTeam = (team: Team) =>
  leaderboardApi.util.updateQueryData('listLeaderboardPages', team.id, ({ pages }) => {
    for (const page of pages) {
      page.team = team;
    }
  });

const TEAM_CHANGE = { invalidatesTags: ['teams', 'leaderboard'] } as const;

export const {
  useJoinTeamMutation,
  useListLeaderboardPagesInfiniteQuery,
  useListTeamsQuery,
  usePreviewTeamMutation,
  useRemoveTeamMemberMutation,
  useReplaceTeamCodeMutation,
  useSaveTeamMutation,
} = leaderboardApi.enhanceEndpoints({
  endpoints: {
    listTeams: { providesTags: ['teams'] },
    saveTeam: {
      ...TEAM_CHANGE,
      async onQueryStarted(_input, { dispatch, queryFulfilled }) {
        // The caller of the mutation reports a failure.
        const response = await queryFulfilled.catch(() => null);
        if (response) {
          dispatch(updateCachedTeam(response.data));
        }
      },
    },
    joinTeam: TEAM_CHANGE,
    replaceTeamCode: TEAM_CHANGE,
    removeTeamMember: TEAM_CHANGE,
  },
});
