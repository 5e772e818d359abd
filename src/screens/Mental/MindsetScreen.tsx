import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { formatDate } from '@/rules/format';
import type { MindsetExercise, MindsetTheme } from '@/store/api/generated';

import { PromptCard } from './PromptCard';
import { useMindsetProgress } from './useMindsetProgress';

const THEME_LABELS: Record<MindsetTheme, string> = {
  resilience: 'Resilience',
  confidence: 'Confidence',
  focus: 'Focus',
  compassion: 'Compassion',
  values: 'Values',
  habits: 'Habits',
};

export function MindsetScreen() {
  const { query } = useMindsetProgress();
  return query.data ? <MindsetExercises /> : <PendingScreen query={query} />;
}

function MindsetExercises() {
  const navigation = useNavigation();
  const { exercises, answeredCount, summary } = useMindsetProgress();
  const [theme, setTheme] = useState(
    exercises.find(({ response }) => !response)?.theme ?? 'resilience',
  );
  const themeExercises = exercises.filter((exercise) => exercise.theme === theme);
  const nextExercise = themeExercises.find(({ response }) => !response);
  const openEditor = ({ id }: MindsetExercise) =>
    navigation.navigate('JournalEditor', { topic: { kind: 'mindset', promptId: id } });

  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Mindset" description={summary} />
      <ProgressBar label="Exercises answered" fraction={answeredCount / exercises.length} />
      <SingleChoiceChips label="Theme" options={THEME_LABELS} value={theme} onChange={setTheme} />
      {nextExercise && (
        <PromptCard
          overline={`Next in ${THEME_LABELS[theme]}`}
          text={nextExercise.title}
          description={nextExercise.prompt}
          actionLabel="Begin"
          onPress={() => openEditor(nextExercise)}
        />
      )}
      <RowGroup>
        {themeExercises.map(({ response, ...exercise }, index) => (
          <ListRow
            key={exercise.id}
            leading={<IconTile text={String(index + 1)} />}
            title={exercise.title}
            subtitle={
              response ? `Answered ${formatDate(response.localDate, 'medium')}` : exercise.prompt
            }
            maxLineCount={2}
            trailing={response && <Icon name="checkmark-circle" size={26} color="accent" />}
            onPress={() =>
              response
                ? navigation.navigate('EntryDetail', { entryId: response.entryId })
                : openEditor(exercise)
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
