import type { BodyPart, Equipment, Mode, Muscle, MuscleGroup } from '@/store/api/generated';

export const BODY_PART_LABELS: Record<BodyPart, string> = {
  neck: 'Neck',
  shoulder: 'Shoulder',
  chest: 'Chest',
  upperBack: 'Upper back',
  lowerBack: 'Lower back',
  abdomen: 'Abdomen',
  upperArm: 'Upper arm',
  elbow: 'Elbow',
  wrist: 'Wrist',
  hip: 'Hip',
  thigh: 'Thigh',
  hamstring: 'Hamstring',
  knee: 'Knee',
  calf: 'Calf',
  ankle: 'Ankle',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  rack: 'Rack',
  bench: 'Bench',
  dumbbell: 'Dumbbells',
  kettlebell: 'Kettlebell',
  cable: 'Cables',
  machine: 'Machines',
  pullUpBar: 'Pull-up bar',
  dipBars: 'Dip bars',
  band: 'Bands',
  medicineBall: 'Medicine ball',
  box: 'Box',
  jumpRope: 'Skipping rope',
  foamRoller: 'Foam roller',
  rower: 'Rower',
  bike: 'Bike',
  treadmill: 'Treadmill',
  stairClimber: 'Stair climber',
  sled: 'Sled',
  battleRopes: 'Battle ropes',
};

export const MUSCLE_GROUP_LABELS: Record<MuscleGroup, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  arms: 'Arms',
  legs: 'Legs',
  glutes: 'Glutes',
  core: 'Core',
};

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  lats: 'Lats',
  upperBack: 'Upper back',
  traps: 'Traps',
  lowerBack: 'Lower back',
  frontDelts: 'Front delts',
  sideDelts: 'Side delts',
  rearDelts: 'Rear delts',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  adductors: 'Adductors',
  hipFlexors: 'Hip flexors',
  calves: 'Calves',
  glutes: 'Glutes',
  abs: 'Abs',
  obliques: 'Obliques',
};

export const MODE_LABELS: Record<Mode, string> = {
  strength: 'Strength',
  cardio: 'Cardio',
  mobility: 'Mobility',
  flex: 'Flex',
  endurance: 'Endurance',
};
