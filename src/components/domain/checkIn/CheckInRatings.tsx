import { Controller, useFormContext } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { listOptions } from '@/components/ui/Chips';

import { RATING_SCALES, RatingField } from './RatingField';

/** The three ratings of the daily or weekly check-in form that the `FormProvider` holds. */
export function CheckInRatings() {
  const { control } = useFormContext<Record<keyof typeof RATING_SCALES, number>>();
  return (
    <Card style={{ gap: 20 }}>
      {listOptions(RATING_SCALES).map((scale) => (
        <Controller
          key={scale}
          control={control}
          name={scale}
          render={({ field, fieldState }) => (
            <RatingField
              scale={scale}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Card>
  );
}
