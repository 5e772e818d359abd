import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/rules/format';

const COLLAPSED_NAME_COUNT = 5;

export function UnmatchedExercises({ names }: { names: string[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNames = isExpanded ? names : names.slice(0, COLLAPSED_NAME_COUNT);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="add-circle-outline" />}
        title={formatCount(names.length, 'new exercise')}
        subtitle="Not in our library, so added as your own"
      />
      <Text color="foregroundMuted" style={{ paddingVertical: 12 }}>
        {visibleNames.join('\n')}
      </Text>
      {visibleNames.length < names.length && (
        <Button
          variant="text"
          isCompact
          label="Show all exercises"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
