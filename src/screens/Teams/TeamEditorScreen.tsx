import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { DiscardGuard } from '@/components/domain/layout/DiscardGuard';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { addLocalDays } from '@/rules/localDate';
import { MAX_TEAM_NAME_LENGTH, teamSchema } from '@/rules/teams/teamForms';
import { selectLocalDate } from '@/store/member/selectors';
import { useSaveTeamMutation } from '@/store/teams/teamsApi';

import { ChallengePreview } from './ChallengePreview';
import { MetricField } from './MetricField';

const DEFAULT_DAY_COUNT = 30;

export function TeamEditorScreen({ navigation, route }: ScreenProps<'TeamEditor'>) {
  const { team } = route.params;
  const { createUuid } = useServices();
  const today = useAppSelector(selectLocalDate);
  const isShortWindow = useIsShortWindow();
  const [teamId] = useState(() => team?.id ?? createUuid());
  const [saveTeam, { isSuccess: isSaved }] = useSaveTeamMutation();
  const form = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: team ?? {
      name: '',
      metric: 'workouts' as const,
      startDate: today,
      endDate: addLocalDays(today, DEFAULT_DAY_COUNT - 1),
    },
  });
  const { control, formState } = form;
  const name = useWatch({ control, name: 'name' });
  const { field: metric } = useController({ control, name: 'metric' });
  const { field: startDate } = useController({
    control,
    name: 'startDate',
    rules: { deps: 'endDate' },
  });
  const { field: endDate } = useController({ control, name: 'endDate' });
  const { submitForm, isSubmitting, formError } = useServerSubmit(form, async (values) => {
    await saveTeam({ teamInput: { ...values, id: teamId } }).unwrap();
  });

  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Team', { teamId });
    }
  }, [isSaved, navigation, teamId]);

  const footer = (
    <>
      <ErrorText message={formError} />
      <Button
        label={team ? 'Save changes' : 'Create challenge'}
        isBusy={isSubmitting || isSaved}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={<OnlineTopBar exit="close" />} footer={footer}>
      <ScreenTitle
        title={team ? 'Edit challenge' : 'New challenge'}
        description={
          team
            ? 'The leaderboard is recounted when you save.'
            : 'You’ll get a code to share with your team.'
        }
      />
      {!isShortWindow && (
        <ChallengePreview
          name={name}
          metric={metric.value}
          startDate={startDate.value}
          endDate={endDate.value}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        maxCharacterCount={MAX_TEAM_NAME_LENGTH}
      />
      <MetricField value={metric.value} onChange={metric.onChange} />
      <DateField
        label="Start date"
        value={startDate.value}
        error={formState.errors.startDate?.message}
        onChange={startDate.onChange}
      />
      <DateField
        label="End date"
        value={endDate.value}
        error={formState.errors.endDate?.message}
        onChange={endDate.onChange}
      />
      <Text variant="caption">Both dates count, in each member’s own time zone.</Text>
      <DiscardGuard hasChanges={formState.isDirty && !isSaved} isSaved={false} />
    </Screen>
  );
}
