import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MEASURE_LABELS } from '@/components/domain/charts/measureLabels';
import { EditorScreen } from '@/components/domain/layout/EditorScreen';
import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  createMetricSchema,
  formatMeasure,
  getDisplayUnit,
  MEASURES,
  toMetricFormValues,
  type Measure,
} from '@/rules/body/measures';
import { formatDate } from '@/rules/format';
import { deleteBodyMetric, saveBodyMetric, useListBodyMetricsQuery } from '@/store/body/metrics';
import { selectLocalDate, selectUser } from '@/store/member/selectors';

import { MeasureCard } from './MeasureCard';

export function BodyMetricEditorScreen({ navigation, route }: ScreenProps<'BodyMetricEditor'>) {
  const { metric } = route.params;
  const today = useAppSelector(selectLocalDate);
  const { weightUnit } = useAppSelector(selectUser);
  const { data: metrics } = useListBodyMetricsQuery();
  const form = useForm({
    resolver: zodResolver(createMetricSchema(weightUnit)),
    defaultValues: toMetricFormValues(metric ?? { date: today }, weightUnit),
  });
  const { field: date } = useController({ control: form.control, name: 'date' });

  function describePrevious(measure: Measure): string | undefined {
    const previous = metrics?.find(
      (candidate) =>
        candidate.id !== metric?.id && candidate.date <= date.value && candidate[measure],
    );
    const value = previous?.[measure];
    const unit = getDisplayUnit(measure, weightUnit);
    return previous && value
      ? `Last: ${formatMeasure(value / unit.factor, unit)} on ${formatDate(previous.date, 'medium')}`
      : undefined;
  }

  return (
    <EditorScreen
      form={form}
      saveLabel="Save measurement"
      createSave={(values) => saveBodyMetric({ ...metric, ...values })}
      removal={
        metric && {
          label: 'Delete measurement',
          question: 'Delete this measurement?',
          consequence: 'It leaves your history and your charts.',
          write: deleteBodyMetric(metric.id),
        }
      }
    >
      <ScreenTitle
        title={metric ? 'Edit measurement' : 'New measurement'}
        description="One value is enough."
      />
      {metric && (
        <RejectionNotice
          collection="bodyMetrics"
          recordId={metric.id}
          onDiscarded={navigation.goBack}
        />
      )}
      <DateField label="Date" value={date.value} maxDate={today} onChange={date.onChange} />
      {MEASURES.map((measure) => {
        const { symbol } = getDisplayUnit(measure, weightUnit);
        return (
          <MeasureCard key={measure} measure={measure}>
            <FormTextField
              variant="figure"
              control={form.control}
              name={measure}
              label={MEASURE_LABELS[measure]}
              aria-label={`${MEASURE_LABELS[measure]} (${symbol})`}
              hint={describePrevious(measure)}
              keyboardType="decimal-pad"
              selectTextOnFocus
              trailing={
                <Text color="foregroundSubtle" style={styles.unit} aria-hidden>
                  {symbol}
                </Text>
              }
            />
          </MeasureCard>
        );
      })}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: 16 } });
