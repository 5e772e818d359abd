import { BadgeScreen } from '@/screens/Badges/BadgeScreen';
import { BadgesScreen } from '@/screens/Badges/BadgesScreen';
import { BlockedMembersScreen } from '@/screens/Community/BlockedMembersScreen';
import { NewPostScreen } from '@/screens/Community/Composer/NewPostScreen';
import { PostScreen } from '@/screens/Community/PostScreen';
import { InboxScreen } from '@/screens/Notifications/InboxScreen';
import { NotificationSettingsScreen } from '@/screens/Notifications/NotificationSettingsScreen';
import { JoinTeamScreen } from '@/screens/Teams/JoinTeamScreen';
import { TeamEditorScreen } from '@/screens/Teams/TeamEditorScreen';
import { TeamMembersScreen } from '@/screens/Teams/TeamMembersScreen';
import { TeamScreen } from '@/screens/Teams/TeamScreen';
import type { Post, Team } from '@/store/api/generated';
import type { PostSubject } from '@/store/community/postDrafts';

import { createScreenLayout, RISE_OPTIONS, Stack } from '../Stack';

export type CommunityRoutes = {
  NewPost: PostSubject;
  /** `post` is shown until its current version has loaded. */
  Post: { post: Post };
  BlockedMembers: undefined;
  JoinTeam: undefined;
  Team: { teamId: string };
  TeamEditor: { team?: Team };
  TeamMembers: { team: Team };
  Badges: undefined;
  Badge: { badgeType: string };
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const communityScreens = (
  <Stack.Group screenLayout={createScreenLayout('brand')}>
    <Stack.Screen name="NewPost" component={NewPostScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="TeamEditor" component={TeamEditorScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="TeamMembers" component={TeamMembersScreen} />
    <Stack.Screen name="Badges" component={BadgesScreen} />
    <Stack.Screen name="Badge" component={BadgeScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);
