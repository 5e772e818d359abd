import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BorderlessInput } from '@/components/ui/BorderlessInput';
import { EmptyView } from '@/components/ui/EmptyView';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { TopBar } from '@/components/ui/TopBar';
import { parseSearchTerms } from '@/rules/searchText';
import { CARD_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { EntryListScreen } from './EntryListScreen';

const MAX_QUERY_LENGTH = 200;

export function JournalSearchScreen() {
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const searchTerms = parseSearchTerms(query);
  return (
    <EntryListScreen
      searchTerms={searchTerms}
      header={
        <TopBar>
          <Row
            isFlexible
            gap={8}
            style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
          >
            <Icon name="search" size={18} color="foregroundSubtle" />
            <BorderlessInput
              label="Search your journal"
              placeholder="Search your journal"
              value={query}
              onChangeText={setQuery}
              maxLength={MAX_QUERY_LENGTH}
              multiline={false}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="search"
              style={styles.input}
            />
            {query !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear search"
                color="foregroundSubtle"
                onPress={() => setQuery('')}
              />
            )}
          </Row>
        </TopBar>
      }
      emptyView={
        searchTerms.length > 0 ? (
          <EmptyView title="No entries match" message="Try fewer words, or part of a word." />
        ) : (
          <EmptyView
            title="Nothing to search yet"
            message="Whatever you write can be found here."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: CARD_RADIUS, borderWidth: 1, paddingLeft: 16 },
  input: { flex: 1, fontSize: 16, lineHeight: 20, textAlignVertical: 'center' },
});
