import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { PILLAR_ICONS } from './pillarLabels';
import { useNextStep, type NextStep } from './useNextStep';

/** Links to the first of `steps` whose pillar is not done today, if there is one. */
export function NextStepRow({ steps, label }: { steps: readonly NextStep[]; label?: string }) {
  const nextStep = useNextStep(steps);
  if (!nextStep) {
    return null;
  }
  return (
    <RowGroup label={label}>
      <ListRow
        leading={<IconTile icon={PILLAR_ICONS[nextStep.pillar]} color={nextStep.pillar} />}
        title={nextStep.title}
        subtitle={nextStep.subtitle}
        onPress={nextStep.openTab}
      />
    </RowGroup>
  );
}
