import { ENTRY_TEXT_STYLES } from '@/components/ui/BorderlessInput';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { LandscapeCard } from '@/components/ui/LandscapeCard';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount, formatDate, formatTime } from '@/rules/format';
import { countWords, findPrompt, getEntryTitle, listGratitudeItems } from '@/rules/journal';
import type { JournalEntry, JournalKind } from '@/store/api/generated';
import { selectCatalog } from '@/store/member/selectors';
import { SECTION_GAP } from '@/theme/metrics';
import { ACCENT_SCENES, type Scene } from '@/theme/scenes';

import { PromptQuote } from '../PromptQuote';

const COVERS: Record<JournalKind, { scene: Scene; icon: IconName }> = {
  journal: { scene: ACCENT_SCENES.mental, icon: 'book' },
  gratitude: { scene: ACCENT_SCENES.spirit, icon: 'heart' },
  mindset: { scene: ACCENT_SCENES.brand, icon: 'bulb' },
};

/** An entry as a page under the cover of its kind. */
export function EntryContent({ entry }: { entry: JournalEntry }) {
  const catalog = useAppSelector(selectCatalog);
  const title = getEntryTitle(entry, catalog);
  const prompt = findPrompt(entry, catalog);
  const { scene, icon } = COVERS[entry.kind];
  const details = [
    formatDate(entry.localDate, 'medium'),
    formatTime(entry.createdAt, entry.timeZone),
    formatCount(countWords(entry.body), 'word'),
  ];
  return (
    <LandscapeCard
      scene={scene}
      aspectRatio={useIsShortWindow() ? 3.6 : 2.6}
      emblem={<Icon name={icon} size={26} color="accent" />}
      gap={SECTION_GAP}
    >
      <Column gap={4}>
        <Text variant="overline" color="accent">
          {formatDate(entry.localDate, 'long')}
        </Text>
        <Text variant="screenTitle" role="heading" style={ENTRY_TEXT_STYLES.title}>
          {title}
        </Text>
      </Column>
      {prompt && prompt.text !== title && <PromptQuote text={prompt.text} />}
      {entry.kind === 'gratitude' ? (
        listGratitudeItems(entry.body).map((item, index) => (
          <Row key={index}>
            <IconTile text={String(index + 1)} />
            <Column isFlexible>
              <BodyText text={item} />
            </Column>
          </Row>
        ))
      ) : (
        <BodyText text={entry.body} />
      )}
      <Divider />
      <Text variant="caption">{details.join(' · ')}</Text>
    </LandscapeCard>
  );
}

function BodyText({ text }: { text: string }) {
  return (
    <Text selectable style={ENTRY_TEXT_STYLES.body}>
      {text}
    </Text>
  );
}
