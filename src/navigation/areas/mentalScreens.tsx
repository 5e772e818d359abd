import { createScreenLayout, Stack } from '../Stack';

export type MentalRoutes = Record<never, undefined>;

export const mentalScreens = (
  <Stack.Group screenLayout={createScreenLayout('mental')}>{null}</Stack.Group>
);
