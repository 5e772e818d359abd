import type { BadgeType } from '@/store/api/generated';

import { drawEllipse, drawRectangle, drawStar } from './paths';

/** The SVG paths of a glyph's layers, from back to front. */
interface Glyph {
  /** Stroked in the light color. */
  lines?: string;
  /** Filled with the light color. */
  shapes?: string;
  /** Stroked in the frame's color. */
  details?: string;
  /** Filled with gold. */
  highlights: string;
}

export const GLYPHS: Record<BadgeType, Glyph> = {
  // Dumbbell
  workouts1: {
    lines: 'M36 48H60',
    shapes: drawRectangle(31, 36, 6, 24) + drawRectangle(59, 36, 6, 24),
    highlights: drawRectangle(24, 41, 3, 14) + drawRectangle(69, 41, 3, 14),
  },
  // Kettlebell
  workouts10: {
    lines: 'M39 42L36 33Q35 27 41 27H55Q61 27 60 33L57 42',
    shapes: 'M39 67A15.5 15.5 0 1 1 57 67Z',
    highlights: drawEllipse(48, 55, 4.5),
  },
  // Weight plate
  workouts25: {
    shapes: drawEllipse(48, 48, 21),
    details: `${drawEllipse(48, 48, 16)}M48 32V39M34 56L40 52.5M62 56L56 52.5`,
    highlights: drawEllipse(48, 48, 4),
  },
  // Overhead lift
  workouts50: {
    lines: 'M26 33H70M36 33L40 49H56L60 33M48 50V58M39 71L40 61L48 58L56 61L57 71',
    shapes: `${drawEllipse(48, 41.5, 2.8)}M43 50H53L50 58H46Z`,
    highlights: drawRectangle(28, 26, 3, 14) + drawRectangle(65, 26, 3, 14),
  },
  // Trophy
  workouts100: {
    lines: 'M37 33H28Q28 45 38 47M59 33H68Q68 45 58 47M48 54V64',
    shapes: `M37 28H59V44A11 11 0 0 1 37 44Z${drawRectangle(39, 65, 18, 3)}`,
    highlights: drawStar(48, 41, 6, 5, 0.45),
  },
  // Signpost
  programWeeks4: {
    lines: 'M48 27V74M39 74H57',
    shapes: 'M35 34H61L67 39.5L61 45H35Z',
    highlights: 'M61 51H35L29 56.5L35 62H61Z',
  },
  // Compass
  programWeeks8: {
    lines: `${drawEllipse(48, 53, 21)}M48 31V26M44 25H52`,
    shapes: 'M38 63L44 49L52 57Z',
    highlights: 'M58 43L52 57L44 49Z',
  },
  // Map
  programWeeks12: {
    shapes: 'M27 47L41 43L55 48L69 44V70L55 74L41 69L27 73Z',
    details: 'M41 43V69M55 48V74',
    highlights: 'M48 52L41 38A8 8 0 1 1 55 38Z',
  },
  // Lighthouse
  programWeeks16: {
    lines: 'M32 75H64',
    shapes: 'M43 45H53L57 74H39ZM42 32L48 25L54 32Z',
    details: 'M40 57L55 52M39 67L57 61',
    highlights: `${drawRectangle(45, 36, 6, 5)}M39 38.5L27 34V43ZM57 38.5L69 34V43Z`,
  },
  // Flag on a hill
  records1: {
    lines: 'M43 58V26',
    shapes: 'M30 64Q46 48 66 64Q48 72 30 64Z',
    highlights: 'M47 27H65L60 34L65 41H47Z',
  },
  // Steps
  records10: {
    lines: 'M28 45L44 29M35 28H45V38',
    shapes: 'M31 64V58H42V49H53V40H65V64Z',
    highlights: drawEllipse(59, 31, 4),
  },
  // Ridge
  records25: {
    shapes: 'M25 60L36 42L43 51L53 35L61 50L64 46L71 60Z',
    details: 'M43 51L49 61M61 50L57 56',
    highlights: drawEllipse(38, 30, 4.5),
  },
  // Summit
  records50: {
    shapes: 'M29 64L48 37L67 64Z',
    details: 'M38 50L44 55L48 50L52 55L58 50',
    highlights:
      drawStar(48, 26, 6, 5, 0.45) + drawStar(31, 37, 3, 4, 0.35) + drawStar(65, 37, 3, 4, 0.35),
  },
  // Spark
  physicalStreak7: {
    shapes: 'M53 26L34 52H46L43 70L62 43H50Z',
    highlights: drawStar(33, 35, 4, 4, 0.35) + drawStar(63, 60, 4, 4, 0.35),
  },
  // Flame
  physicalStreak30: {
    shapes: 'M47 24C50 35 64 40 64 54A16 16 0 0 1 32 54Q32 46 37 40Q39 45 42 45Q41 33 47 24Z',
    highlights: 'M48 50Q55 57 54 62A6 6 0 0 1 42 62Q41 57 48 50Z',
  },
  // Anvil
  physicalStreak100: {
    shapes: 'M25 45H69V51Q57 53 57 58Q57 62 63 66H37Q43 62 43 58Q43 54 38 53Q29 52 25 45Z',
    highlights: drawStar(49, 32, 7, 4, 0.35) + drawEllipse(37, 35, 1.2) + drawEllipse(61, 35, 1.2),
  },
  // Page
  mentalStreak7: {
    shapes: 'M33 28H53L63 38V68H33Z',
    details: 'M39 46H57M39 53H57M39 60H49',
    highlights: 'M53 28L63 38H53Z',
  },
  // Open book
  mentalStreak30: {
    shapes: 'M48 41Q38 34 25 37V63Q38 60 48 67Q58 60 71 63V37Q58 34 48 41Z',
    details: 'M48 41V67M31 45Q37 44 42 47M31 53Q37 52 42 55M65 45Q59 44 54 47M65 53Q59 52 54 55',
    highlights: drawStar(48, 28, 5, 4, 0.35),
  },
  // Stack of books
  mentalStreak100: {
    shapes: drawRectangle(28, 58, 40, 9) + drawRectangle(30, 30, 32, 9),
    details: 'M35 58V67M61 58V67M37 30V39M44 34.5H56',
    highlights: drawRectangle(34, 44, 33, 9),
  },
  // Seedling
  spiritStreak7: {
    lines: 'M48 60V45',
    shapes: 'M48 45Q47 29 65 29Q65 45 48 45ZM47 50Q32 50 31 37Q46 37 47 50Z',
    highlights: drawEllipse(48, 64, 8, 5),
  },
  // Leaf
  spiritStreak30: {
    lines: 'M31 67L38 59',
    shapes: 'M36 60C26 40 44 29 66 29C67 52 56 68 36 60Z',
    details: 'M38 58L57 38M45 51V42M45 51H54',
    highlights: 'M64 59Q68 64 67 66A3 3 0 0 1 61 66Q60 64 64 59Z',
  },
  // Tree
  spiritStreak100: {
    lines: 'M48 52V70M38 71H58',
    shapes:
      drawEllipse(48, 36, 12) +
      drawEllipse(37, 47, 10) +
      drawEllipse(59, 47, 10) +
      drawEllipse(48, 48, 8),
    highlights: drawEllipse(49, 34, 2) + drawEllipse(38, 47, 2) + drawEllipse(57, 48, 2),
  },
  // Three lines of verse
  completeDays1: {
    lines: 'M41 35H64M41 48H68M41 61H58',
    highlights: drawEllipse(31, 35, 2.5) + drawEllipse(31, 48, 2.5) + drawEllipse(31, 61, 2.5),
  },
  // Footprints
  completeDays7: {
    shapes: `${drawEllipse(38, 48, 6, 10)}M34 63H42V66A4 4 0 0 1 34 66Z`,
    highlights: `${drawEllipse(58, 37, 6, 10)}M54 52H62V55A4 4 0 0 1 54 55Z`,
  },
  // Balanced stones
  completeDays30: {
    shapes: drawEllipse(48, 63, 18, 5.5) + drawEllipse(47, 49, 13, 5) + drawEllipse(49, 37, 8, 3.5),
    highlights: drawEllipse(48, 26.5, 3.5),
  },
  // The three arcs around a sun
  completeDays100: {
    lines:
      'M52 25.3A23 23 0 0 1 69.6 55.9M65.6 62.8A23 23 0 0 1 30.4 62.8M26.4 55.9A23 23 0 0 1 44 25.3',
    highlights: drawStar(48, 48, 13, 8, 0.55),
  },
};
