import { renderScreen } from '@testing/renderScreen';
import { screen } from '@testing-library/react-native';

import {
  createContext,
  createSet,
  createWorkout,
  EXERCISES,
} from '@/rules/training/testing/fixtures';

import { TimerPanel } from './TimerPanel';

/** Renders a 60-second timer with a stopped clock. */
async function renderTimer({ kind, isUnilateral, remainingSec }) {
  const nowMs = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  const exercise = EXERCISES.find((candidate) => Boolean(candidate.isUnilateral) === isUnilateral);
  const set = createSet({ exerciseId: exercise.id });
  const timer = { kind, setId: set.id, durationSec: 60, deadlineMs: nowMs + remainingSec * 1000 };
  const props = { workout: createWorkout([set]), context: createContext(), timer };
  await renderScreen('ActiveWorkout', () => <TimerPanel {...props} />);
}

afterEach(() => Date.now.mockRestore());

test.each([
  { kind: 'work', isUnilateral: true, remainingSec: 50, label: 'First side', clock: '0:20' },
  { kind: 'work', isUnilateral: true, remainingSec: 30, label: 'Second side', clock: '0:30' },
  { kind: 'work', isUnilateral: false, remainingSec: 50, label: 'Go', clock: '0:50' },
  { kind: 'rest', isUnilateral: true, remainingSec: 50, label: 'Rest', clock: '0:50' },
])(
  '$label shows $clock with $remainingSec of 60 seconds left',
  async ({ label, clock, ...options }) => {
    await renderTimer(options);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(clock)).toBeOnTheScreen();
  },
);
