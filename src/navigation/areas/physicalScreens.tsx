import { createScreenLayout, Stack } from '../Stack';

export type PhysicalRoutes = Record<never, undefined>;

export const physicalScreens = (
  <Stack.Group screenLayout={createScreenLayout('physical')}>{null}</Stack.Group>
);
