import { createScreenLayout, Stack } from '../Stack';

export type SpiritRoutes = Record<never, undefined>;

export const spiritScreens = (
  <Stack.Group screenLayout={createScreenLayout('spirit')}>{null}</Stack.Group>
);
