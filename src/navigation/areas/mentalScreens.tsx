import type { ReactElement } from 'react';

import { JournalLockGuard } from '@/components/domain/journal/JournalLockGuard';
import type { DraftTarget } from '@/database/journal/journalDrafts';
import { JournalEditorScreen } from '@/screens/Mental/Editor/JournalEditorScreen';
import { MentalCompleteScreen } from '@/screens/Mental/Editor/MentalCompleteScreen';
import { EntryDetailScreen } from '@/screens/Mental/Entries/EntryDetailScreen';
import { JournalSearchScreen } from '@/screens/Mental/Entries/JournalSearchScreen';
import { MindsetScreen } from '@/screens/Mental/MindsetScreen';
import { WeeklyCheckInScreen } from '@/screens/Mental/WeeklyCheckIn/WeeklyCheckInScreen';

import { createScreenLayout, FADE_OPTIONS, RISE_OPTIONS, Stack } from '../Stack';

export type MentalRoutes = {
  /** `topic.title` prefills the title, and `topic.promptId` shows a prompt of the catalog. */
  JournalEditor: DraftTarget;
  EntryDetail: { entryId: string };
  JournalSearch: undefined;
  WeeklyCheckIn: undefined;
  Mindset: undefined;
  MentalComplete: { wordCount: number };
};

const renderLayout = createScreenLayout('mental');

const renderGuardedLayout = ({ children }: { children: ReactElement }) =>
  renderLayout({ children: <JournalLockGuard>{children}</JournalLockGuard> });

export const mentalScreens = (
  <>
    <Stack.Group screenLayout={renderGuardedLayout}>
      <Stack.Screen name="JournalEditor" component={JournalEditorScreen} options={RISE_OPTIONS} />
      <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
      <Stack.Screen name="JournalSearch" component={JournalSearchScreen} />
      <Stack.Screen name="WeeklyCheckIn" component={WeeklyCheckInScreen} options={RISE_OPTIONS} />
    </Stack.Group>
    <Stack.Group screenLayout={renderLayout}>
      <Stack.Screen name="Mindset" component={MindsetScreen} />
      <Stack.Screen name="MentalComplete" component={MentalCompleteScreen} options={FADE_OPTIONS} />
    </Stack.Group>
  </>
);
