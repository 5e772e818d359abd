import type { TimerMinutes } from '@/rules/spirit/tracks';

import timer10 from '../../assets/audio/timer-10.m4a';
import timer15 from '../../assets/audio/timer-15.m4a';
import timer20 from '../../assets/audio/timer-20.m4a';
import timer25 from '../../assets/audio/timer-25.m4a';
import timer30 from '../../assets/audio/timer-30.m4a';
import timer5 from '../../assets/audio/timer-5.m4a';

/** A timer is a track with two bells, because only playing audio sounds when locked and on silent. */
export const TIMER_ASSETS: Record<TimerMinutes, number> = {
  5: timer5,
  10: timer10,
  15: timer15,
  20: timer20,
  25: timer25,
  30: timer30,
};
