import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { Button } from '@/components/ui/Button';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EdgeScroller } from '@/components/ui/EdgeScroller';
import { EmptyView } from '@/components/ui/EmptyView';
import type { IconName } from '@/components/ui/Icon';
import { renderKeyboardScroller } from '@/components/ui/renderKeyboardScroller';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { formatCount } from '@/rules/format';
import { BLANK_CUSTOM_EXERCISE } from '@/rules/training/customExercise';
import { MUSCLE_GROUPS, targetsGroup } from '@/rules/training/muscles';
import { searchExercises } from '@/rules/training/search';
import type { Exercise } from '@/store/api/generated';

import { ExerciseRow } from './ExerciseRow';
import { MODE_LABELS, MUSCLE_GROUP_LABELS } from './trainingLabels';

const { cardio, mobility, flex } = MODE_LABELS;
const FILTER_LABELS = { all: 'All', ...MUSCLE_GROUP_LABELS, cardio, mobility, flex };

type ExerciseFilter = keyof typeof FILTER_LABELS;

function matchesFilter(exercise: Exercise, filter: ExerciseFilter): boolean {
  const group = MUSCLE_GROUPS.find((candidate) => candidate === filter);
  return group ? targetsGroup(exercise, group) : filter === 'all' || exercise.mode === filter;
}

interface ExerciseBrowserProps {
  title: string;
  /** Names the muscles that `exercises` is limited to. Without it, the member can filter. */
  scope?: string;
  exercises: readonly Exercise[];
  actionIcon?: IconName;
  onSelect: (exercise: Exercise) => void;
}

/** A searchable list of exercises, from which the member can also create their own. */
export function ExerciseBrowser({
  title,
  scope,
  exercises,
  actionIcon,
  onSelect,
}: ExerciseBrowserProps) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ExerciseFilter>('all');
  const matches = searchExercises(
    exercises.filter((exercise) => matchesFilter(exercise, filter)),
    searchText,
  );
  const createExercise = () =>
    navigation.navigate('CustomExercise', {
      exercise: { ...BLANK_CUSTOM_EXERCISE, name: searchText.trim() },
    });

  return (
    <RowListScreen
      header={
        <TopBar
          actions={
            <Button
              variant="text"
              label="New"
              accessibilityLabel="New exercise"
              onPress={createExercise}
            />
          }
        />
      }
      renderScrollComponent={renderKeyboardScroller}
      data={matches}
      renderRow={(exercise) => (
        <ExerciseRow
          exercise={exercise}
          actionIcon={actionIcon}
          onPress={() => onSelect(exercise)}
        />
      )}
      ListEmptyComponent={
        <EmptyView
          title="No match"
          message="Try fewer words, or add it as your own exercise."
          action={<Button label="Create exercise" onPress={createExercise} />}
        />
      }
    >
      <ScreenTitle
        overline={formatCount(matches.length, 'exercise') + (scope ? ` for ${scope}` : '')}
        title={title}
      />
      <TextField
        label="Search exercises"
        placeholder="Name, muscle or equipment"
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
      />
      {scope === undefined && (
        <EdgeScroller>
          <SingleChoiceChips
            label="Filter"
            options={FILTER_LABELS}
            value={filter}
            onChange={setFilter}
          />
        </EdgeScroller>
      )}
    </RowListScreen>
  );
}
