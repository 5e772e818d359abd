const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

interface StrongSet {
  date?: string;
  exerciseName?: string;
  weight?: number;
  reps?: number;
}

/** Builds Strong's comma dialect, which names no unit. A set defaults to bench press, 60 × 8. */
export function createStrongCsv(sets: StrongSet[]): string {
  const rows = sets.map(
    (
      {
        date = '2024-03-04 18:00:00',
        exerciseName = 'Bench Press (Barbell)',
        weight = 60,
        reps = 8,
      },
      index,
    ) => `${date},Push day,45m,${exerciseName},${index + 1},${weight},${reps},0,0,,,`,
  );
  return [STRONG_HEADER, ...rows].join('\n');
}

export const HEVY_CSV = `title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe
Upper,"12 Dec 2024, 13:18","12 Dec 2024, 14:00",,Bench Press (Barbell),,,0,normal,60,8,,,
Upper,"12 Dec 2024, 13:18","12 Dec 2024, 14:00",,Bench Press (Barbell),,,1,normal,60,8,,,`;

export const FITNOTES_CSV = `Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time
2024-03-04,Flat Barbell Bench Press,Chest,60,8,,,`;
