import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PILLAR_ICONS, PILLAR_LABELS } from '@/components/domain/pillars/pillarLabels';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { formatTime } from '@/rules/format';
import { DEFAULT_REMINDERS, getReminderTime, type Reminder } from '@/rules/notifications/reminders';
import type { Pillar } from '@/store/api/generated';
import { selectNowMs } from '@/store/member/deviceSlice';
import { updateReminder } from '@/store/notifications/preferences';
import { getReminderKey } from '@/store/notifications/reminders';
import { useTheme } from '@/theme/ThemeScope';

const SUBTITLES: Record<Pillar, string> = {
  physical: 'A reminder to move',
  mental: 'A reminder to write',
  spirit: 'A reminder to be still',
};

/** A pillar's reminder switch and, while that is on, its time. */
export function ReminderRow({ pillar, isPermitted }: { pillar: Pillar; isPermitted: boolean }) {
  const { DatePicker } = useServices();
  const { colors } = useTheme();
  const { runSave } = useSave();
  const [isPicking, setIsPicking] = useState(false);
  const reminder = useStoredValue(getReminderKey(pillar)) ?? DEFAULT_REMINDERS[pillar];
  const time = getReminderTime(reminder, new Date(useAppSelector(selectNowMs)));
  const formattedTime = formatTime(time.toISOString());
  const isOn = isPermitted && reminder.isEnabled;
  const saveChanges = (changes: Partial<Reminder>) => runSave(updateReminder(pillar, changes));

  return (
    <>
      <SwitchRow
        icon={PILLAR_ICONS[pillar]}
        title={PILLAR_LABELS[pillar]}
        subtitle={SUBTITLES[pillar]}
        isOn={isOn}
        onChange={(isEnabled) => saveChanges({ isEnabled })}
      />
      {isOn && (
        <Column gap={8} style={styles.time}>
          <Button
            variant="outlined"
            isCompact
            color="accent"
            icon="time-outline"
            label={`Every day at ${formattedTime}`}
            accessibilityLabel={`${PILLAR_LABELS[pillar]} reminder: every day at ${formattedTime}`}
            onPress={() => setIsPicking(!isPicking)}
          />
          {isPicking && (
            <DatePicker
              mode="time"
              value={time}
              accentColor={colors.accent}
              onChange={(date) =>
                saveChanges({ hours: date.getHours(), minutes: date.getMinutes() })
              }
              onClose={() => setIsPicking(false)}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { paddingBottom: 12 } });
