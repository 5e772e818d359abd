import { useMemo, useState } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { getDayNumber } from '@/rules/localDate';
import type { ExerciseSwap } from '@/rules/training/sessionExercises';
import { prescribeSwap } from '@/rules/training/swaps';
import {
  buildWorkoutPlan,
  type PlanSource,
  type TrainingContext,
} from '@/rules/training/workoutPlan';
import type { Prescription } from '@/store/api/generated';
import { selectLocalDate } from '@/store/member/selectors';

/** Builds the plan for `source`, and keeps the member's swaps until it is shuffled. */
export function useWorkoutPlan(source: PlanSource, context: TrainingContext) {
  const localDate = useAppSelector(selectLocalDate);
  const [seed, setSeed] = useState(getDayNumber(localDate));
  const [editedMain, setEditedMain] = useState<Prescription[] | null>(null);
  const builtPlan = useMemo(() => buildWorkoutPlan(source, context, seed), [source, context, seed]);
  const main = editedMain ?? builtPlan.main;

  return {
    plan: { ...builtPlan, main },
    shufflePlan() {
      setSeed(seed + 1);
      setEditedMain(null);
    },
    swapPrescription({ originalId, replacement }: ExerciseSwap) {
      const getSwap = (original: Prescription) =>
        replacement ? prescribeSwap(original, replacement, context) : [];
      setEditedMain(
        main.flatMap((item) => (item.exerciseId === originalId ? getSwap(item) : item)),
      );
    },
  };
}
