import type { ImportFormat, SkipReason } from '@/store/api/generated';

export const FORMAT_LABELS: Record<ImportFormat, string> = {
  strong: 'Strong',
  hevy: 'Hevy',
  fitNotes: 'FitNotes',
};

export const EXPORT_STEPS: Record<ImportFormat, string[]> = {
  strong: [
    'In Strong, open Profile, then Settings.',
    'Choose Export Workouts, or Export Data on Android.',
    'Save the file to your phone and choose it here.',
  ],
  hevy: [
    'In Hevy, open Profile, then Settings.',
    'Under Export & Import Data, choose Export Workouts.',
    'Save the file to your phone and choose it here.',
  ],
  fitNotes: [
    'In FitNotes, open Settings.',
    'Choose Spreadsheet Export, then Workout Data. A backup file won’t work.',
    'Save the file to your phone and choose it here.',
  ],
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  malformedRow: 'Its cells don’t match the columns',
  invalidDate: 'The date can’t be read',
  futureDate: 'The date is in the future',
  missingExercise: 'It names no exercise',
  unknownSetType: 'The kind of set is unknown',
  invalidWeight: 'The weight isn’t a number up to 500 kg',
  invalidReps: 'The reps aren’t a whole number up to 100',
  invalidDuration: 'The time isn’t a length up to 24 hours',
  ambiguousNumber: 'The number could be thousands or a decimal',
  noRepsOrDuration: 'It has no reps or time',
  tooManySets: 'Its workout has over 500 sets',
};
