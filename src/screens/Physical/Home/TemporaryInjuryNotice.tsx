import { useSave } from '@/components/domain/status/useSave';
import { describeBodyParts } from '@/components/domain/training/descriptions';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useTemporaryInjuries } from '@/hooks/useTrainingContext';
import { saveStoredValue } from '@/store/storedValues';
import { TEMPORARY_INJURIES_KEY } from '@/store/training/temporaryInjuries';

export function TemporaryInjuryNotice() {
  const parts = useTemporaryInjuries();
  const { runSave } = useSave();
  const clearInjuries = () => runSave(saveStoredValue(TEMPORARY_INJURIES_KEY, null));
  return (
    parts && (
      <Notice
        icon="bandage-outline"
        message={`Workouts leave out your ${describeBodyParts(parts)} for the rest of today.`}
        actions={
          <Button variant="text" isCompact label="It feels fine now" onPress={clearInjuries} />
        }
      />
    )
  );
}
