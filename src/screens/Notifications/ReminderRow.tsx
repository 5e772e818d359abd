import { PILLAR_ICONS, PILLAR_LABELS } from '@/components/domain/pillars';
import { useSave } from '@/components/domain/useSave';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { formatTime } from '@/rules/format';
import { DEFAULT_REMINDERS, getReminderTime, type Reminder } from '@/rules/notifications/reminders';
import type { Pillar } from '@/store/api/generated';
import { selectNowMs } from '@/store/member/deviceSlice';
import { saveReminder } from '@/store/notifications/preferences';
import { getReminderKey } from '@/store/notifications/reminders';

const SUBTITLES: Record<Pillar, string> = {
  physical: 'A reminder to move',
  mental: 'A reminder to write',
  spirit: 'A reminder to be still',
};

/** A pillar's reminder switch and, while that is on, its time. */
export function ReminderRow({ pillar, isPermitted }: { pillar: Pillar; isPermitted: boolean }) {
  const { runSave } = useSave();
  const reminder = useStoredValue(getReminderKey(pillar)) ?? DEFAULT_REMINDERS[pillar];
  const time = getReminderTime(reminder, new Date(useAppSelector(selectNowMs)));
  const formattedTime = formatTime(time.toISOString());
  const isOn = isPermitted && reminder.isEnabled;
  const updateReminder = (changes: Partial<Reminder>) =>
    runSave(saveReminder(pillar, { ...reminder, ...changes }));

  return (
    <SwitchRow
      icon={PILLAR_ICONS[pillar]}
      title={PILLAR_LABELS[pillar]}
      subtitle={isOn ? `Every day at ${formattedTime}` : SUBTITLES[pillar]}
      isOn={isOn}
      onChange={(isEnabled) => updateReminder({ isEnabled })}
    />
  );
}
