import { SingleChoiceChips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { UploadDetails } from '@/store/media/definitions';
import { selectLocalDate } from '@/store/member/selectors';

import { POSE_LABELS } from '../labels';

interface PhotoFieldsProps {
  details: UploadDetails['progressPhoto'];
  onChange: (details: UploadDetails['progressPhoto']) => void;
}

export function PhotoFields({ details, onChange }: PhotoFieldsProps) {
  const today = useAppSelector(selectLocalDate);
  return (
    <>
      <Column gap={2}>
        <Text variant="label" color="foregroundMuted" aria-hidden>
          Pose
        </Text>
        <SingleChoiceChips
          label="Pose"
          options={POSE_LABELS}
          value={details.pose}
          onChange={(pose) => onChange({ ...details, pose })}
        />
      </Column>
      <DateField
        label="Taken on"
        value={details.takenOn}
        maxDate={today}
        onChange={(takenOn) => onChange({ ...details, takenOn })}
      />
    </>
  );
}
