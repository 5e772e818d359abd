import { VOICE_CHOICES, WEIGHT_UNIT_CHOICES } from '@/components/domain/profile/choices';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import { describeTimeZone } from '@/rules/profile';
import { selectNowMs } from '@/store/member/deviceSlice';
import { selectUser } from '@/store/member/selectors';

import { ProfileRow } from './ProfileRow';

export function PreferencesGroup() {
  const user = useAppSelector(selectUser);
  const nowMs = useAppSelector(selectNowMs);
  return (
    <RowGroup label="Preferences">
      <ProfileRow field="weightUnit" answer={WEIGHT_UNIT_CHOICES[user.weightUnit].label} />
      <ProfileRow field="voice" answer={VOICE_CHOICES[user.voice].label} />
      <ListRow
        leading={<IconTile icon="time-outline" />}
        title="Time zone"
        subtitle={describeTimeZone(user, new Date(nowMs))}
      />
    </RowGroup>
  );
}
