export function ActiveWorkoutBar() {
  return null;
}
