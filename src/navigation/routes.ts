import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthRoutes } from './areas/authScreens';
import type { BodyRoutes } from './areas/bodyScreens';
import type { CoachingRoutes } from './areas/coachingScreens';
import type { CommunityRoutes } from './areas/communityScreens';
import type { MentalRoutes } from './areas/mentalScreens';
import type { PhysicalRoutes } from './areas/physicalScreens';
import type { SettingsRoutes } from './areas/settingsScreens';
import type { SpiritRoutes } from './areas/spiritScreens';
import type { TodayRoutes } from './areas/todayScreens';

export type TabRoutes = {
  Today: undefined;
  Physical: undefined;
  Mental: undefined;
  Spirit: undefined;
  Community: undefined;
};

/** Every screen is on one stack above the tabs, so any screen can open any other. */
export type RootRoutes = AuthRoutes &
  BodyRoutes &
  CoachingRoutes &
  CommunityRoutes &
  MentalRoutes &
  PhysicalRoutes &
  SettingsRoutes &
  SpiritRoutes &
  TodayRoutes & {
    FirstSync: undefined;
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  };

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
