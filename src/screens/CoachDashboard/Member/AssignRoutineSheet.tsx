import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { RoutineRow } from '@/components/domain/training/RoutineRow';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { EmptyView } from '@/components/ui/EmptyView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useRequestIds } from '@/hooks/useRequestIds';
import { useAppDispatch } from '@/hooks/useStore';
import type { CoachedMemberDetail, Routine } from '@/store/api/generated';
import { useAssignRoutineMutation } from '@/store/coaching/dashboardApi';
import { requestSync } from '@/store/sync/synchronize';
import { useListRoutinesQuery } from '@/store/training/queries';

interface AssignRoutineSheetProps {
  detail: CoachedMemberDetail;
  onClose: () => void;
}

export function AssignRoutineSheet({ detail: { member }, onClose }: AssignRoutineSheetProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runRequest = useRequestToast();
  const getRequestId = useRequestIds();
  const query = useListRoutinesQuery();
  const routines = query.data;
  const [assignRoutine] = useAssignRoutineMutation();
  const [selectedRoutine, setSelectedRoutine] = useState<Routine>();

  async function sendAssignment(routineId: string) {
    // The server copies its own version, so the coach's latest edits go first.
    await dispatch(requestSync());
    const routineAssignment = { id: getRequestId(routineId), routineId };
    await assignRoutine({ id: member.id, routineAssignment }).unwrap();
  }

  function openRoutines() {
    onClose();
    navigation.navigate('Routines');
  }

  if (selectedRoutine) {
    const { id, name } = selectedRoutine;
    return (
      <ConfirmationSheet
        title={`Assign ${name}?`}
        message={`${member.displayName} gets a copy on their Physical tab, under your name.`}
        confirmLabel="Assign"
        isDestructive={false}
        onConfirm={() => runRequest(() => sendAssignment(id), `${name} assigned`)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Assign a routine" onClose={onClose}>
      <QueryStatus query={query} hasContent={routines !== undefined} />
      {routines?.length === 0 && (
        <EmptyView title="No routines yet" message="Build one of your own, then assign it here." />
      )}
      {routines && routines.length > 0 && (
        <RowGroup>
          {routines.map((routine) => (
            <RoutineRow
              key={routine.id}
              routine={routine}
              onPress={() => setSelectedRoutine(routine)}
            />
          ))}
        </RowGroup>
      )}
      <Button label="Open your routines" variant="outlined" onPress={openRoutines} />
    </Sheet>
  );
}
