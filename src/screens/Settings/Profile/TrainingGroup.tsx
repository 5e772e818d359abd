import {
  EQUIPMENT_PRESET_CHOICES,
  EXPERIENCE_CHOICES,
  GOAL_CHOICES,
} from '@/components/domain/profile/choices';
import { BODY_PART_LABELS } from '@/components/domain/training/trainingLabels';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/rules/format';
import { findEquipmentPreset } from '@/rules/profile';
import { selectUser } from '@/store/member/selectors';

import { ProfileRow } from './ProfileRow';

export function TrainingGroup() {
  const { goals, experience, injuries, equipment } = useAppSelector(selectUser);
  const preset = findEquipmentPreset(equipment);
  return (
    <RowGroup label="Training">
      <ProfileRow field="goals" answer={goals.map((goal) => GOAL_CHOICES[goal].label).join(', ')} />
      <ProfileRow field="experience" answer={EXPERIENCE_CHOICES[experience].label} />
      <ProfileRow
        field="injuries"
        answer={injuries.map((part) => BODY_PART_LABELS[part]).join(', ')}
      />
      <ProfileRow
        field="equipment"
        answer={
          preset ? EQUIPMENT_PRESET_CHOICES[preset].label : formatCount(equipment.length, 'item')
        }
      />
    </RowGroup>
  );
}
