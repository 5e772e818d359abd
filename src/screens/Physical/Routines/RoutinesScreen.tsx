import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { RoutineRow } from '@/components/domain/training/RoutineRow';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/navigation/routes';
import type { Routine } from '@/store/api/generated';
import { useListRoutinesQuery } from '@/store/training/queries';

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>) {
  const query = useListRoutinesQuery();
  if (!query.data) {
    return <PendingScreen query={query} />;
  }

  const createRoutine = () =>
    navigation.navigate('RoutineEditor', {
      routine: { name: '', muscles: [], modes: [], prescriptions: [] },
    });

  function renderRoutine(routine: Routine) {
    return (
      <Row gap={0}>
        <Column isFlexible>
          <RoutineRow routine={routine} trailing={null}>
            {routine.coachName !== undefined && (
              <StatusLabel icon="person" label={`From ${routine.coachName}`} color="accent" />
            )}
          </RoutineRow>
        </Column>
        <IconButton
          icon="create-outline"
          label={`Edit ${routine.name}`}
          color="foregroundSubtle"
          onPress={() => navigation.navigate('RoutineEditor', { routine })}
          style={{ marginRight: -8 }}
        />
      </Row>
    );
  }

  return (
    <RowListScreen
      header={
        <TopBar
          actions={
            <Button
              variant="text"
              label="New"
              accessibilityLabel="New routine"
              onPress={createRoutine}
            />
          }
        />
      }
      data={query.data}
      renderRow={renderRoutine}
      ListEmptyComponent={
        <EmptyView
          title="No routines yet"
          message="Build your own, or save a generated or finished workout."
          action={<Button label="Create routine" onPress={createRoutine} />}
        />
      }
    >
      <ScreenTitle overline="Saved workouts" title="Routines" />
    </RowListScreen>
  );
}
