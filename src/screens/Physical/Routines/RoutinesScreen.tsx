import { PendingScreen } from '@/components/domain/PendingScreen';
import { SyncMarker } from '@/components/domain/SyncMarker';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/navigation/routes';
import type { Routine } from '@/store/api/generated';
import { useListRoutinesQuery } from '@/store/training/queries';

import { RowListScreen } from '@/components/domain/RowListScreen';
import { useTrainingContext } from '../useTrainingContext';

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>) {
  const { getExercise } = useTrainingContext();
  const query = useListRoutinesQuery();
  if (!query.data) {
    return <PendingScreen query={query} />;
  }

  const createRoutine = () =>
    navigation.navigate('RoutineEditor', {
      routine: { name: '', muscles: [], modes: [], prescriptions: [] },
    });

  function renderRoutine(routine: Routine) {
    const { id, name, muscles, modes, prescriptions } = routine;
    const source = { title: name, muscles, modes, prescriptions };
    return (
      <Row gap={0}>
        <Column isFlexible>
          <ListRow
            leading={<IconTile icon="bookmark" />}
            title={name}
            subtitle={prescriptions
              .map(({ exerciseId }) => getExercise(exerciseId).name)
              .join(', ')}
            maxLineCount={2}
            trailing={null}
            onPress={() => navigation.navigate('WorkoutPreview', { source })}
          >
            <SyncMarker collection="routines" recordId={id} />
          </ListRow>
        </Column>
        <IconButton
          icon="create-outline"
          label={`Edit ${name}`}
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
