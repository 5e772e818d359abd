import { BadgeScreen } from '@/screens/Badges/BadgeScreen';
import { BadgesScreen } from '@/screens/Badges/BadgesScreen';
import { BlockedMembersScreen } from '@/screens/Community/BlockedMembersScreen';
import { InboxScreen } from '@/screens/Notifications/InboxScreen';
import { NotificationSettingsScreen } from '@/screens/Notifications/NotificationSettingsScreen';

import { createScreenLayout, Stack } from '../Stack';

export type CommunityRoutes = {
  BlockedMembers: undefined;
  Badges: undefined;
  Badge: { badgeType: string };
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const communityScreens = (
  <Stack.Group screenLayout={createScreenLayout('brand')}>
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <Stack.Screen name="Badges" component={BadgesScreen} />
    <Stack.Screen name="Badge" component={BadgeScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);
