import { renderScreen } from '@testing/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { requestSync } from '@/store/sync/synchronize';
import { startBenchWorkout } from '@/store/training/testing/benchWorkout';
import { liveBpmChanged } from '@/store/wearables/heartRateSlice';

import { ActiveWorkoutScreen } from './ActiveWorkoutScreen';
import { useSetFields } from './useSetFields';

// Each render of a set row calls this hook once.
jest.mock('./useSetFields', () => ({
  useSetFields: jest.fn(jest.requireActual('./useSetFields').useSetFields),
}));

let dispatch;

function ScreenWithDispatch(props) {
  const appDispatch = useAppDispatch();
  useEffect(() => {
    dispatch = appDispatch;
  }, [appDispatch]);
  return <ActiveWorkoutScreen {...props} />;
}

/** Renders offline with a stopped clock, so that the screen changes only when a test acts. */
async function renderWorkout({ profile = {}, isPermissionGranted = true, openAlarmSettings } = {}) {
  const { device, getServerWorkout } = await startBenchWorkout({ profile });
  Object.assign(device.services.localNotifications, { isPermissionGranted, openAlarmSettings });
  device.services.connectivity.setOffline(true);
  const nowMs = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  await renderScreen('ActiveWorkout', ScreenWithDispatch, { device });
  await screen.findByText('Choose a starting weight');
  return {
    services: device.services,
    async syncWorkout() {
      await act(() => {
        device.services.connectivity.setOffline(false);
        return dispatch(requestSync());
      });
      return getServerWorkout();
    },
  };
}

afterEach(() => Date.now.mockRestore());

const getFirstCheckbox = () => screen.getByRole('checkbox', { name: 'Set 1 done' });
const flushLocalWrites = () => act(() => new Promise((resolve) => setTimeout(resolve)));
const listRenderedOrders = () => [...new Set(useSetFields.mock.calls.map(([, set]) => set.order))];

async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushLocalWrites();
}

async function pressFirstCheckbox() {
  fireEvent.press(getFirstCheckbox());
  await flushLocalWrites();
}

describe('with 60 kg typed', () => {
  let syncWorkout;

  beforeEach(async () => {
    ({ syncWorkout } = await renderWorkout());
    await fillField('Set 1 weight', '60');
    useSetFields.mockClear();
  });

  test('a heart-rate reading renders the ring and no set row', () => {
    act(() => void dispatch(liveBpmChanged(138)));

    expect(screen.getByLabelText('Heart rate 138, zone 3')).toBeOnTheScreen();
    expect(listRenderedOrders()).toEqual([]);
  });

  test('a tick shows before it is stored', async () => {
    const pendingSave = pressFirstCheckbox();

    expect(getFirstCheckbox()).toBeChecked();
    await pendingSave;
  });

  test('ticking a set and syncing it re-renders no other row', async () => {
    await pressFirstCheckbox();
    await syncWorkout();

    expect(listRenderedOrders()).toEqual([0]);
  });

  test('a timer tick re-renders no row', async () => {
    await pressFirstCheckbox();
    useSetFields.mockClear();

    Date.now.mockReturnValue(Date.now() + 1_000);
    await screen.findByText('1:29');

    expect(listRenderedOrders()).toEqual([]);
  });

  test.each([
    ['Set 1 weight', '612', 'Enter a weight up to 500 kg'],
    ['Set 1 weight', '', 'Enter a weight'],
    ['Set 1 reps', '101', 'Enter whole reps from 1 to 100'],
  ])('%s "%s" stays in its field and blocks the tick', async (label, text, expectedMessage) => {
    await fillField(label, text);
    await pressFirstCheckbox();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(getFirstCheckbox()).not.toBeChecked();
  });

  test('typing 62.5 keeps a later set’s own 62', async () => {
    await fillField('Set 3 weight', '62');

    await fillField('Set 1 weight', '62');
    await fillField('Set 1 weight', '62.5');

    expect(screen.getByLabelText('Set 2 weight')).toHaveDisplayValue('62.5');
    fireEvent(screen.getByLabelText('Set 3 weight'), 'blur');
    expect(screen.getByLabelText('Set 3 weight')).toHaveDisplayValue('62');
  });

  test('typing on to 600 does not leave 60 in the later sets', async () => {
    await fillField('Set 1 weight', '600');

    expect(screen.getByLabelText('Set 3 weight')).toHaveDisplayValue('');
  });
});

test('540 lb is stored in kg and shown as typed', async () => {
  const { syncWorkout } = await renderWorkout({ profile: { weightUnit: 'lb' } });

  await fillField('Set 1 weight', '540');

  expect((await syncWorkout()).sets[2].weightKg).toBeCloseTo(244.94);
  expect(screen.getByLabelText('Set 3 weight')).toHaveDisplayValue('540');
});

test('denied notifications link to the system settings', async () => {
  await renderWorkout({ isPermissionGranted: false });

  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

test('the link to the system settings is hidden once notifications are allowed', async () => {
  const { services } = await renderWorkout({ isPermissionGranted: false });

  services.localNotifications.isPermissionGranted = true;
  await act(async () => {
    services.operatingSystem.setAppState('background');
    services.operatingSystem.setAppState('active');
  });

  expect(screen.queryByRole('button', { name: 'Open system settings' })).toBeNull();
});

describe('on a phone that restricts exact alarms', () => {
  const openAlarmSettings = jest.fn();

  beforeEach(() => renderWorkout({ openAlarmSettings }));

  test('a notice links to that setting', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Open that setting' }));
    await flushLocalWrites();

    expect(openAlarmSettings).toHaveBeenCalled();
  });

  test('the notice can be dismissed', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

    await waitFor(() => expect(screen.queryByText(/Alarms and reminders/)).toBeNull());
  });
});
