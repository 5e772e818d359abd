import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { ListScreen } from '@/components/ui/ListScreen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch } from '@/hooks/useStore';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { requestSync } from '@/store/sync/synchronize';
import { useListRoutinesQuery } from '@/store/training/queries';

import { RoutineCard } from './RoutineCard';

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>) {
  const dispatch = useAppDispatch();
  const context = useTrainingContext();
  const query = useListRoutinesQuery();
  if (!query.data) {
    return <PendingScreen query={query} />;
  }

  const createRoutine = () =>
    navigation.navigate('RoutineEditor', {
      routine: { name: '', muscles: [], modes: [], prescriptions: [] },
    });

  return (
    <ListScreen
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
      onRefresh={() => dispatch(requestSync())}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RoutineCard routine={item} context={context} />}
      ListEmptyComponent={
        <EmptyView
          title="No routines yet"
          message="Build your own, or save a generated or finished workout."
          action={<Button label="Create routine" onPress={createRoutine} />}
        />
      }
    >
      <ScreenTitle overline="Saved workouts" title="Routines" />
    </ListScreen>
  );
}
