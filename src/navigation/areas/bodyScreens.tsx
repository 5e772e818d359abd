import { createScreenLayout, Stack } from '../Stack';

export type BodyRoutes = Record<never, undefined>;

export const bodyScreens = (
  <Stack.Group screenLayout={createScreenLayout('physical')}>{null}</Stack.Group>
);
