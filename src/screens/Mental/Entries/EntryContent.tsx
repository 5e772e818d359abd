import { ENTRY_TEXT_STYLES } from '@/components/ui/BorderlessInput';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount, formatDate, formatTime } from '@/rules/format';
import { countWords, findPrompt, getEntryTitle, listGratitudeItems } from '@/rules/journal';
import type { JournalEntry } from '@/store/api/generated';
import { selectCatalog } from '@/store/member/selectors';

import { GratitudeLine } from '../GratitudeLine';
import { PromptQuote } from '../PromptQuote';

export function EntryContent({ entry }: { entry: JournalEntry }) {
  const catalog = useAppSelector(selectCatalog);
  const title = getEntryTitle(entry, catalog);
  const prompt = findPrompt(entry, catalog);
  const details = [
    formatDate(entry.localDate, 'medium'),
    formatTime(entry.createdAt, entry.timeZone),
    formatCount(countWords(entry.body), 'word'),
  ];
  return (
    <>
      <Text variant="overline">{formatDate(entry.localDate, 'long')}</Text>
      <Text variant="screenTitle" role="heading" style={ENTRY_TEXT_STYLES.title}>
        {title}
      </Text>
      {prompt && prompt.text !== title && <PromptQuote text={prompt.text} />}
      {entry.kind === 'gratitude' ? (
        listGratitudeItems(entry.body).map((item, index) => (
          <GratitudeLine key={index} index={index}>
            <BodyText text={item} />
          </GratitudeLine>
        ))
      ) : (
        <BodyText text={entry.body} />
      )}
      <Text variant="caption">{details.join(' · ')}</Text>
    </>
  );
}

function BodyText({ text }: { text: string }) {
  return (
    <Text selectable style={ENTRY_TEXT_STYLES.body}>
      {text}
    </Text>
  );
}
