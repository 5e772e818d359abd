import {
  CategoryValueSleepAnalysis,
  isHealthDataAvailable,
  queryCategorySamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  WorkoutActivityType,
  type QuantitySample,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthSample, HealthSampleKind, WatchWorkout } from '@/store/api/generated';

import { ACTIVITIES, type Activity, type Wearables } from './wearables';

type Anchors = Partial<Record<HealthSampleKind | 'workouts', string>>;

const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RESTING_HR = 'HKQuantityTypeIdentifierRestingHeartRate';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const READ_TYPES = [HRV, RESTING_HR, HEART_RATE, SLEEP, 'HKWorkoutTypeIdentifier'] as const;

const ASLEEP_STAGES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

const ACTIVITIES_BY_TYPE: Partial<Record<WorkoutActivityType, Activity>> = {
  [WorkoutActivityType.running]: ACTIVITIES.run,
  [WorkoutActivityType.walking]: ACTIVITIES.walk,
  [WorkoutActivityType.hiking]: ACTIVITIES.hike,
  [WorkoutActivityType.cycling]: ACTIVITIES.ride,
  [WorkoutActivityType.swimming]: ACTIVITIES.swim,
  [WorkoutActivityType.rowing]: ACTIVITIES.row,
  [WorkoutActivityType.highIntensityIntervalTraining]: ACTIVITIES.intervals,
  [WorkoutActivityType.traditionalStrengthTraining]: ACTIVITIES.strength,
  [WorkoutActivityType.functionalStrengthTraining]: ACTIVITIES.strength,
  [WorkoutActivityType.yoga]: ACTIVITIES.yoga,
  [WorkoutActivityType.flexibility]: ACTIVITIES.stretching,
  [WorkoutActivityType.pilates]: ACTIVITIES.pilates,
};

function convertQuantity(
  kind: HealthSampleKind,
  { uuid, startDate, quantity }: Pick<QuantitySample, 'uuid' | 'startDate' | 'quantity'>,
): HealthSample {
  return { id: uuid, kind, startedAt: startDate.toISOString(), value: quantity };
}

function convertInterval(sample: { uuid: string; startDate: Date; endDate: Date }) {
  return {
    id: sample.uuid,
    startedAt: sample.startDate.toISOString(),
    endedAt: sample.endDate.toISOString(),
  };
}

async function convertWorkout(workout: WorkoutProxyTyped): Promise<WatchWorkout> {
  const heartRate = await workout.getStatistic(HEART_RATE, 'count/min');
  return {
    ...convertInterval(workout),
    ...ACTIVITIES_BY_TYPE[workout.workoutActivityType],
    averageBpm: heartRate?.averageQuantity?.quantity,
    maxBpm: heartRate?.maximumQuantity?.quantity,
  };
}

export const healthKitWearables: Wearables = {
  healthStore: 'healthKit',

  async requestAccess() {
    if (!isHealthDataAvailable()) {
      return 'unavailable';
    }
    return (await requestAuthorization({ toRead: READ_TYPES })) ? 'granted' : 'denied';
  },

  async readChanges(cursor, backfillStart) {
    // A query before any request crashes the app. An answered request shows no prompt again.
    await requestAuthorization({ toRead: READ_TYPES });
    const anchors = JSON.parse(cursor ?? '{}') as Anchors;
    const options = { limit: 0, filter: { date: { startDate: backfillStart } } };
    const [hrv, restingHr, sleep, workouts] = await Promise.all([
      queryQuantitySamplesWithAnchor(HRV, { ...options, anchor: anchors.hrv, unit: 'ms' }),
      queryQuantitySamplesWithAnchor(RESTING_HR, {
        ...options,
        anchor: anchors.restingHr,
        unit: 'count/min',
      }),
      queryCategorySamplesWithAnchor(SLEEP, { ...options, anchor: anchors.sleep }),
      queryWorkoutSamplesWithAnchor({ ...options, anchor: anchors.workouts }),
    ]);
    // A denied type reads as empty. Its anchor stays, so that allowing it later backfills it.
    const nextAnchors: Anchors = {
      hrv: hrv.samples.length > 0 ? hrv.newAnchor : anchors.hrv,
      restingHr: restingHr.samples.length > 0 ? restingHr.newAnchor : anchors.restingHr,
      sleep: sleep.samples.length > 0 ? sleep.newAnchor : anchors.sleep,
      workouts: workouts.workouts.length > 0 ? workouts.newAnchor : anchors.workouts,
    };
    return {
      samples: [
        ...hrv.samples.map((sample) => convertQuantity('hrv', sample)),
        ...restingHr.samples.map((sample) => convertQuantity('restingHr', sample)),
        ...sleep.samples
          .filter((sample) => ASLEEP_STAGES.includes(sample.value))
          .map((sample): HealthSample => ({ ...convertInterval(sample), kind: 'sleep' })),
      ],
      deletedSampleIds: [hrv, restingHr, sleep].flatMap(({ deletedSamples }) =>
        deletedSamples.map((sample) => sample.uuid),
      ),
      workouts: await Promise.all(workouts.workouts.map(convertWorkout)),
      nextCursor: JSON.stringify(nextAnchors),
    };
  },

  openPermissionSettings: () => Linking.openURL('x-apple-health://'),
};
