import { useState } from 'react';

import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useShowToast } from '@/components/ui/ToastHost';
import { useRequest } from '@/hooks/useRequest';
import { formatCount, formatDateRange } from '@/rules/format';
import type { Import } from '@/store/api/generated';
import { undoImport, useListImportsQuery } from '@/store/imports/imports';

import { FORMAT_LABELS } from './labels';

export function PastImports() {
  const query = useListImportsQuery(undefined, { refetchOnMountOrArgChange: true });
  const imports = query.data;
  return (
    <>
      <QueryStatus
        query={query}
        hasContent={imports !== undefined}
        sectionName="Past imports"
        skeleton={<SkeletonRows rowCount={1} />}
      />
      {imports && imports.length > 0 && (
        <RowGroup label="Past imports">
          {imports.map((item) => (
            <PastImportRow key={item.id} {...item} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function PastImportRow({ id, format, workoutCount, firstDate, lastDate }: Import) {
  const showToast = useShowToast();
  const { runThunk, isPending, errorMessage } = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = `${formatCount(workoutCount, 'workout')} from ${FORMAT_LABELS[format]}`;
  return (
    <ListRow
      title={title}
      subtitle={formatDateRange(firstDate, lastDate)}
      trailing={
        <Button
          label="Undo"
          accessibilityLabel={`Undo ${title}`}
          variant="outlined"
          isCompact
          isBusy={isPending}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ErrorText message={errorMessage} />
      {isConfirming && (
        <ConfirmationSheet
          title="Undo this import?"
          message={`This removes ${title} from your history, records and hints, with any corrections you made. Workouts logged in Tercet stay.`}
          confirmLabel="Undo import"
          onConfirm={() => runThunk(undoImport(id), () => showToast({ message: 'Import undone' }))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListRow>
  );
}
