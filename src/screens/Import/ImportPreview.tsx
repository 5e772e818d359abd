import { Card } from '@/components/ui/Card';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EmptyView } from '@/components/ui/EmptyView';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDateRange } from '@/rules/format';
import type { ImportResult, WeightUnit } from '@/store/api/generated';
import type { ImportOptions } from '@/store/imports/imports';

import { ImportStats } from './ImportStats';
import { FORMAT_LABELS } from './labels';
import { SkippedRowsGroup } from './SkippedRows';
import { UnmatchedExercises } from './UnmatchedExercises';

const UNIT_LABELS: Record<WeightUnit, string> = { kg: 'Kilograms', lb: 'Pounds' };

interface ImportPreviewProps {
  preview: ImportResult;
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
}

export function ImportPreview({ preview, options, onChange }: ImportPreviewProps) {
  const { workoutCount, duplicateWorkoutCount, firstDate, lastDate, skippedRows } = preview;
  const duplicatesMessage = `${formatCount(duplicateWorkoutCount, 'workout')} from an earlier import won’t be added again.`;
  if (workoutCount === 0) {
    return (
      <Column isFlexible style={{ justifyContent: 'center' }}>
        <EmptyView
          title="Nothing new"
          message={
            duplicateWorkoutCount > 0 ? duplicatesMessage : 'This file has no workouts to add.'
          }
        />
        {skippedRows.length > 0 && <SkippedRowsGroup rows={skippedRows} />}
      </Column>
    );
  }
  return (
    <>
      <ScreenTitle
        overline={`From ${FORMAT_LABELS[preview.format]}`}
        title="Ready to import"
        description={firstDate && lastDate && formatDateRange(firstDate, lastDate)}
      />
      <ImportStats result={preview} />
      {duplicateWorkoutCount > 0 && (
        <Notice icon="checkmark-done-outline" message={duplicatesMessage} />
      )}
      {preview.needsWeightUnit && (
        <Card style={{ gap: 4 }}>
          <Text variant="row" role="heading">
            Kilograms or pounds?
          </Text>
          <Text variant="caption">The file doesn’t give the unit of its weights.</Text>
          <SingleChoiceChips
            label="Unit of the file"
            options={UNIT_LABELS}
            value={options.weightUnit}
            onChange={(weightUnit) => onChange({ weightUnit })}
          />
        </Card>
      )}
      {preview.unmatchedExercises.length > 0 && (
        <UnmatchedExercises names={preview.unmatchedExercises} />
      )}
      {skippedRows.length > 0 && <SkippedRowsGroup rows={skippedRows} />}
      <Text variant="caption">
        Imported workouts feed your history, hints and records. They don’t count towards streaks,
        badges or leaderboards.
      </Text>
    </>
  );
}
