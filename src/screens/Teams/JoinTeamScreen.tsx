import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { LandscapeBanner } from '@/components/ui/LandscapeBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ScreenProps } from '@/navigation/routes';
import { teamCodeSchema } from '@/rules/teams/teamForms';
import type { Team } from '@/store/api/generated';
import { describeError } from '@/store/api/problems';
import { usePreviewTeamMutation } from '@/store/teams/teamsApi';
import { ACCENT_SCENES } from '@/theme/scenes';

import { TeamPreviewSheet } from './TeamPreviewSheet';

export function JoinTeamScreen({ navigation }: ScreenProps<'JoinTeam'>) {
  const [previewTeam] = usePreviewTeamMutation();
  const [invitation, setInvitation] = useState<{ team: Team; code: string } | null>(null);
  const form = useForm({ resolver: zodResolver(teamCodeSchema), defaultValues: { code: '' } });

  const submitForm = form.handleSubmit(async ({ code }) => {
    const { data: team, error } = await previewTeam({ teamCodeInput: { code } });
    if (team) {
      setInvitation({ team, code });
    } else {
      form.setError('code', { message: describeError(error) });
    }
  });

  return (
    <Screen
      header={<OnlineTopBar />}
      footer={
        <Button label="Find challenge" isBusy={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <LandscapeBanner
        scene={ACCENT_SCENES.brand}
        emblem={<Icon name="people-outline" size={26} color="accent" />}
      />
      <ScreenTitle title="Join a challenge" description="Enter the code from your team admin." />
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="······"
        hint="You’ll see the challenge, and what it shares, before you join."
        variant="code"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => submitForm()}
      />
      {invitation && (
        <TeamPreviewSheet
          {...invitation}
          onJoined={() => navigation.replace('Team', { teamId: invitation.team.id })}
          onClose={() => setInvitation(null)}
        />
      )}
    </Screen>
  );
}
