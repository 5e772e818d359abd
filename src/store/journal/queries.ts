import { listJournalDrafts, type JournalDraft } from '@/database/journal/journalDrafts';
import {
  ENTRY_PAGE_SIZE,
  listEntriesOnDate,
  listJournalEntries,
  listMindsetResponses,
  type MindsetResponse,
} from '@/database/journal/journalEntries';
import { readRecord } from '@/database/records';

import type { JournalEntry, LocalDate } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';

const journalApi = localApi.enhanceEndpoints({ addTagTypes: ['journalDrafts'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Takes the search terms. Without any, it lists every entry. */
    listEntries: build.infiniteQuery<JournalEntry[], string[], number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, pageIndex) =>
          page.length === ENTRY_PAGE_SIZE ? pageIndex + 1 : undefined,
      },
      queryFn: createLocalQuery((sql, { queryArg, pageParam }) =>
        listJournalEntries(sql, queryArg, pageParam),
      ),
      providesTags: ['journalEntries'],
    }),
    listEntriesOnDate: build.query<JournalEntry[], LocalDate>({
      queryFn: createLocalQuery(listEntriesOnDate),
      providesTags: ['journalEntries'],
    }),
    getEntry: build.query<JournalEntry | null, string>({
      queryFn: createLocalQuery((sql, entryId: string) =>
        readRecord(sql, 'journalEntries', entryId),
      ),
      providesTags: ['journalEntries'],
    }),
    listMindsetResponses: build.query<MindsetResponse[], void>({
      queryFn: createLocalQuery(listMindsetResponses),
      providesTags: ['journalEntries'],
    }),
    listDrafts: build.query<JournalDraft[], void>({
      queryFn: createLocalQuery(listJournalDrafts),
      providesTags: ['journalDrafts'],
    }),
  }),
});

export const {
  useListEntriesInfiniteQuery,
  useListEntriesOnDateQuery,
  useGetEntryQuery,
  useListMindsetResponsesQuery,
  useListDraftsQuery,
} = journalApi;

export const invalidateDrafts = () => journalApi.util.invalidateTags(['journalDrafts']);
