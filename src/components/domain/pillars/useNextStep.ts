import { StackActions, useNavigation } from '@react-navigation/native';

import { useCurrentWeek } from '@/hooks/useCurrentWeek';
import { isPillarDone } from '@/rules/pillarDay';
import type { Pillar } from '@/store/api/generated';

import { PILLAR_TABS } from './pillarLabels';

/** A suggestion that a completion screen makes for another pillar. */
export interface NextStep {
  pillar: Pillar;
  title: string;
  subtitle?: string;
}

/** Returns the first of `steps` whose pillar is not done today, with `openTab` to navigate to it. */
export function useNextStep(steps: readonly NextStep[]) {
  const navigation = useNavigation();
  const { today } = useCurrentWeek();
  const step = steps.find(({ pillar }) => !isPillarDone(today, pillar));
  if (!step) {
    return undefined;
  }
  const action = StackActions.popTo('Tabs', { screen: PILLAR_TABS[step.pillar] });
  return { ...step, openTab: () => navigation.dispatch(action) };
}
