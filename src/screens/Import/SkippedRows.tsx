import { useNavigation } from '@react-navigation/native';

import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/rules/format';
import type { SkippedRow } from '@/store/api/generated';

import { SKIP_REASON_LABELS } from './labels';

const PREVIEW_ROW_COUNT = 3;

/** The first skipped rows, and a link to the full list. */
export function SkippedRowsGroup({ rows }: { rows: SkippedRow[] }) {
  const navigation = useNavigation();
  return (
    <RowGroup label="Skipped rows">
      {rows.slice(0, PREVIEW_ROW_COUNT).map(renderSkippedRow)}
      {rows.length > PREVIEW_ROW_COUNT && (
        <Button
          variant="text"
          isCompact
          label={`Show all ${formatCount(rows.length, 'row')}`}
          onPress={() => navigation.navigate('SkippedRows', { rows })}
        />
      )}
    </RowGroup>
  );
}

export function SkippedRowsScreen({ route }: ScreenProps<'SkippedRows'>) {
  return (
    <RowListScreen
      header={<TopBar />}
      data={route.params.rows.map((row) => ({ ...row, id: String(row.lineNumber) }))}
      renderRow={renderSkippedRow}
    >
      <ScreenTitle
        title="Skipped rows"
        description="These lines of the file are left out. The rest is unaffected."
      />
    </RowListScreen>
  );
}

function renderSkippedRow({ lineNumber, reason, value }: SkippedRow) {
  const label = SKIP_REASON_LABELS[reason];
  return (
    <ListRow
      key={lineNumber}
      leading={<IconTile icon="alert-circle-outline" color="achievement" />}
      title={`Line ${lineNumber}`}
      subtitle={value ? `${label}: “${value}”` : label}
    />
  );
}
