import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { ChoiceTiles, type Choice } from '@/components/ui/ChoiceTiles';
import { EmptyView } from '@/components/ui/EmptyView';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import type { DateOrder } from '@/store/api/generated';
import { describeError, getRejection } from '@/store/api/problems';
import type { ImportOptions } from '@/store/imports/imports';

const DATE_ORDER_CHOICES: Record<DateOrder, Choice> = {
  dayFirst: { icon: 'today-outline', label: 'Day first', description: '01/02 is 1 February' },
  monthFirst: { icon: 'calendar-outline', label: 'Month first', description: '01/02 is 2 January' },
};

interface ImportProblemViewProps {
  error: unknown;
  onRetry: (changes?: ImportOptions) => void;
}

/** Says why a file has no preview, or asks the question that it leaves open. */
export function ImportProblemView({ error, onRetry }: ImportProblemViewProps) {
  const navigation = useNavigation();
  const rejection = getRejection(error);

  if (rejection?.code === 'ambiguousDates') {
    return (
      <Screen header={<TopBar />}>
        <ScreenTitle
          title="How are the dates written?"
          description="Every date in this file could be read either way."
        />
        <ChoiceTiles
          role="radio"
          label="Date order"
          choices={DATE_ORDER_CHOICES}
          isSelected={() => false}
          onPress={(dateOrder) => onRetry({ dateOrder })}
        />
      </Screen>
    );
  }
  const action = rejection ? (
    <Button label="Choose another file" onPress={navigation.goBack} />
  ) : (
    <Button label="Retry" icon="refresh" onPress={() => onRetry()} />
  );
  return (
    <Screen header={<TopBar />} footer={action}>
      <Column isFlexible style={{ justifyContent: 'center' }}>
        <EmptyView
          errorIcon="warning-outline"
          title={rejection ? 'This file can’t be read' : 'That didn’t upload'}
          message={
            rejection?.code === 'fileTooLarge'
              ? 'It is over 50 MB or a million lines.'
              : describeError(error)
          }
        />
      </Column>
    </Screen>
  );
}
