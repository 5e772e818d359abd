import { useSave } from '@/components/domain/status/useSave';
import { Column } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { updateProfile } from '@/store/member/profile';
import { selectUser } from '@/store/member/selectors';

export function SharingGroup() {
  const { isWearableDataShared = true } = useAppSelector(selectUser);
  const { runSave } = useSave();
  return (
    <Column gap={8}>
      <RowGroup label="Privacy">
        <SwitchRow
          icon="people-outline"
          title="Share with your coach"
          isOn={isWearableDataShared}
          onChange={(isOn) => runSave(updateProfile({ isWearableDataShared: isOn }))}
        />
      </RowGroup>
      <Text variant="caption">
        While this is on and you have a coach, they see your sleep, HRV, recovery and heart rate.
        Turning it off hides these, and the recovery bonus in your score. Other members never see
        them.
      </Text>
    </Column>
  );
}
