import { NumberChips } from '@/components/ui/NumberChips';
import { formatClock } from '@/rules/format';

const REST_OPTIONS_SEC = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300];

interface RestChipsProps {
  restSec: number;
  onChange: (restSec: number) => void;
}

export function RestChips({ restSec, onChange }: RestChipsProps) {
  return (
    <NumberChips
      label="Rest between sets"
      options={REST_OPTIONS_SEC}
      value={restSec}
      formatOption={(option) => (option === 0 ? 'Off' : formatClock(option))}
      onChange={onChange}
    />
  );
}
