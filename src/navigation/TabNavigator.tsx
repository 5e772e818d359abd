import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BarTextScope } from '@/components/ui/Text';
import { CommunityScreen } from '@/screens/Community/CommunityScreen';
import { MentalScreen } from '@/screens/Mental/MentalScreen';
import { useNotificationTaps } from '@/screens/Notifications/useOpenNotification';
import { useReminders } from '@/screens/Notifications/useReminders';
import { ActiveWorkoutBar } from '@/screens/Physical/ActiveWorkoutBar';
import { PhysicalScreen } from '@/screens/Physical/PhysicalScreen';
import { MiniPlayer } from '@/screens/Spirit/MiniPlayer';
import { SpiritScreen } from '@/screens/Spirit/SpiritScreen';
import { TodayScreen } from '@/screens/Today/TodayScreen';
import { useCelebration } from '@/screens/Today/useCelebration';

import type { TabRoutes } from './routes';
import { createScreenLayout } from './Stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  useCelebration();
  useNotificationTaps();
  useReminders();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <BarTextScope>
          <ActiveWorkoutBar />
          <MiniPlayer />
          <TabBar {...props} />
        </BarTextScope>
      )}
    >
      <Tab.Screen name="Today" component={TodayScreen} layout={createScreenLayout('brand')} />
      <Tab.Screen
        name="Physical"
        component={PhysicalScreen}
        layout={createScreenLayout('physical')}
      />
      <Tab.Screen name="Mental" component={MentalScreen} layout={createScreenLayout('mental')} />
      <Tab.Screen name="Spirit" component={SpiritScreen} layout={createScreenLayout('spirit')} />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        layout={createScreenLayout('brand')}
      />
    </Tab.Navigator>
  );
}
