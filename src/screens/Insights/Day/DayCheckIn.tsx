import { StyleSheet } from 'react-native';

import { RATING_SCALES } from '@/components/domain/checkIn/RatingField';
import { useJournalAccess } from '@/components/domain/journal/useJournalLock';
import { listOptions } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { CheckIn } from '@/store/api/generated';
import { CARD_PADDING } from '@/theme/metrics';

/** The day's ratings. Its note is private writing, so the journal lock hides it. */
export function DayCheckIn({ checkIn }: { checkIn: CheckIn }) {
  const access = useJournalAccess();
  return (
    <RowGroup label="Check-in">
      <Row style={styles.ratings}>
        {listOptions(RATING_SCALES).map((scale) => {
          const { label, icon, words } = RATING_SCALES[scale];
          const word = words[checkIn[scale] - 1];
          return (
            <Column
              key={scale}
              accessible
              aria-label={`${label}: ${word}`}
              gap={2}
              style={styles.rating}
            >
              <Icon name={icon} color="accent" />
              <Text variant="row">{word}</Text>
              <Text variant="caption">{label}</Text>
            </Column>
          );
        })}
      </Row>
      {access === 'open' && checkIn.note ? (
        <Text variant="quote" style={styles.note}>
          {checkIn.note}
        </Text>
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  ratings: { flexWrap: 'wrap', paddingVertical: CARD_PADDING },
  rating: { flexGrow: 1, alignItems: 'center' },
  note: { paddingVertical: 12 },
});
