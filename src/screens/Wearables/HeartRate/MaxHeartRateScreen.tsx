import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { EditorScreen } from '@/components/domain/layout/EditorScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useAppSelector } from '@/hooks/useStore';
import { getMaxHeartRate, maxHeartRateSchema } from '@/rules/wearables/heartRateZones';
import { updateProfile } from '@/store/member/profile';
import { selectUser } from '@/store/member/selectors';

import { ZoneList } from './ZoneList';

export function MaxHeartRateScreen() {
  const savedBpm = getMaxHeartRate(useAppSelector(selectUser));
  const form = useForm({
    resolver: zodResolver(maxHeartRateSchema),
    defaultValues: { maxHeartRate: String(savedBpm) },
  });
  const typedValues = maxHeartRateSchema.safeParse(useWatch({ control: form.control })).data;
  return (
    <EditorScreen form={form} saveLabel="Save" createSave={updateProfile}>
      <ScreenTitle title="Maximum heart rate" />
      <FormTextField
        control={form.control}
        name="maxHeartRate"
        label="Beats per minute"
        variant="figure"
        hint="If you haven’t measured it, 220 minus your age is a fair start."
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
      <ZoneList maxHeartRate={typedValues?.maxHeartRate ?? savedBpm} />
    </EditorScreen>
  );
}
