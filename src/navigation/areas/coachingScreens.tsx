import { CoachDashboardScreen } from '@/screens/CoachDashboard/CoachDashboardScreen';
import { CoachedMemberScreen } from '@/screens/CoachDashboard/Member/CoachedMemberScreen';
import { CoachedWorkoutScreen } from '@/screens/CoachDashboard/Member/CoachedWorkoutScreen';
import { EscalationScreen } from '@/screens/CoachDashboard/Queues/EscalationScreen';
import { EscalationsScreen } from '@/screens/CoachDashboard/Queues/EscalationsScreen';
import { ModerationScreen } from '@/screens/CoachDashboard/Queues/ModerationScreen';
import { VideoQueueScreen } from '@/screens/CoachDashboard/Queues/VideoQueueScreen';
import { VideoReviewScreen } from '@/screens/CoachDashboard/Queues/VideoReviewScreen';
import { CoachingScreen } from '@/screens/Coaching/CoachingScreen';
import { FormVideoExerciseScreen } from '@/screens/Coaching/FormVideoExerciseScreen';
import { FormVideoScreen } from '@/screens/Coaching/FormVideoScreen';
import { NewFormVideoScreen } from '@/screens/Coaching/NewFormVideoScreen';
import { AskCoachScreen } from '@/screens/Concierge/AskCoachScreen';
import { ConciergeScreen } from '@/screens/Concierge/ConciergeScreen';
import type { PickedVideo } from '@/services/mediaPicker';
import type { Author, ChatMessage } from '@/store/api/generated';

import { RISE_OPTIONS, Stack } from '../Stack';

export type CoachingRoutes = {
  Coaching: undefined;
  /** `exerciseId` is the result of `FormVideoExercise`. */
  NewFormVideo: { file: PickedVideo; exerciseId?: string };
  FormVideoExercise: { file: PickedVideo };
  FormVideo: { videoId: string };
  Concierge: undefined;
  /** `message` is offered for sharing. */
  AskCoach: { message?: ChatMessage };
  CoachDashboard: undefined;
  CoachedMember: { memberId: string };
  CoachedWorkout: { member: Author; workoutId: string };
  VideoQueue: undefined;
  VideoReview: { videoId: string };
  Escalations: undefined;
  Escalation: { escalationId: string };
  Moderation: undefined;
};

export const coachingScreens = (
  <Stack.Group>
    <Stack.Screen name="Coaching" component={CoachingScreen} />
    <Stack.Screen name="NewFormVideo" component={NewFormVideoScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="FormVideoExercise" component={FormVideoExerciseScreen} />
    <Stack.Screen name="FormVideo" component={FormVideoScreen} />
    <Stack.Screen name="Concierge" component={ConciergeScreen} />
    <Stack.Screen name="AskCoach" component={AskCoachScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="CoachDashboard" component={CoachDashboardScreen} />
    <Stack.Screen name="CoachedMember" component={CoachedMemberScreen} />
    <Stack.Screen name="CoachedWorkout" component={CoachedWorkoutScreen} />
    <Stack.Screen name="VideoQueue" component={VideoQueueScreen} />
    <Stack.Screen
      name="VideoReview"
      component={VideoReviewScreen}
      getId={({ params }) => params.videoId}
    />
    <Stack.Screen name="Escalations" component={EscalationsScreen} />
    <Stack.Screen name="Escalation" component={EscalationScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
  </Stack.Group>
);
