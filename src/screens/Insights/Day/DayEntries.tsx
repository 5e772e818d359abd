import { EntryRow } from '@/components/domain/journal/EntryRow';
import { LockedRow } from '@/components/domain/journal/LockedViews';
import { useJournalAccess } from '@/components/domain/journal/useJournalLock';
import { Column } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { JournalEntry } from '@/store/api/generated';
import { ThemeScope } from '@/theme/ThemeScope';

export function DayEntries({ entries }: { entries: JournalEntry[] }) {
  const access = useJournalAccess();
  return (
    <ThemeScope accent="mental">
      <Column gap={8}>
        <Text variant="overline" role="heading">
          Mental
        </Text>
        {access === 'locked' && <LockedRow />}
        {access === 'open' && (
          <RowGroup>
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} searchTerms={[]} />
            ))}
          </RowGroup>
        )}
      </Column>
    </ThemeScope>
  );
}
