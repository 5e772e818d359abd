import { useSessionState } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { OnboardingFlow } from '@/screens/Onboarding/OnboardingFlow';
import { FirstSyncScreen } from '@/screens/Startup/FirstSyncScreen';
import { selectIsMemberLoaded, selectUser } from '@/store/member/selectors';
import type { RootState } from '@/store/rootReducer';

import { authScreens } from './areas/authScreens';
import { bodyScreens } from './areas/bodyScreens';
import { coachingScreens } from './areas/coachingScreens';
import { communityScreens } from './areas/communityScreens';
import { mentalScreens } from './areas/mentalScreens';
import { physicalScreens } from './areas/physicalScreens';
import { settingsScreens } from './areas/settingsScreens';
import { spiritScreens } from './areas/spiritScreens';
import { todayScreens } from './areas/todayScreens';
import { createScreenLayout, FADE_OPTIONS, Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

const SCREENS_BY_STAGE = {
  signedOut: authScreens,
  firstSync: <Stack.Screen name="FirstSync" component={FirstSyncScreen} />,
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingFlow} options={FADE_OPTIONS} />,
  ready: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} options={FADE_OPTIONS} />
      {todayScreens}
      {physicalScreens}
      {bodyScreens}
      {mentalScreens}
      {spiritScreens}
      {communityScreens}
      {coachingScreens}
      {settingsScreens}
    </>
  ),
};

function selectMemberStage(state: RootState) {
  if (!selectIsMemberLoaded(state)) {
    return 'firstSync';
  }
  return selectUser(state).isOnboarded ? 'ready' : 'onboarding';
}

export function RootNavigator() {
  const isSignedIn = useSessionState().status === 'signedIn';
  const memberStage = useAppSelector(selectMemberStage);
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        // From iOS 26 a drag anywhere goes back, also one that reads a chart.
        fullScreenGestureEnabled: false,
      }}
      screenLayout={createScreenLayout('brand')}
    >
      {SCREENS_BY_STAGE[isSignedIn ? memberStage : 'signedOut']}
    </Stack.Navigator>
  );
}
