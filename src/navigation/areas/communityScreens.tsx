import { createScreenLayout, Stack } from '../Stack';

export type CommunityRoutes = Record<never, undefined>;

export const communityScreens = (
  <Stack.Group screenLayout={createScreenLayout('brand')}>{null}</Stack.Group>
);
