import type { AccentName } from './colors';

export interface Hill {
  color: string;
  /** The heights of evenly spaced control points. */
  levels: number[];
  /** Without it the ridge is a smooth curve. Water reflects the sun. */
  terrain?: 'peaks' | 'terraces' | 'forest' | 'water';
}

/** A landscape. Positions are fractions of the picture, measured from its top left. */
export interface Scene {
  sky: [top: string, horizon: string];
  /** `radius` is a fraction of the picture's shorter side. */
  sun: { x: number; y: number; radius: number; color: string; isCrescent?: boolean };
  skyDetail?: 'stars' | 'clouds' | 'birds';
  /** Back to front. */
  hills: Hill[];
}

const MEADOW: Scene = {
  sky: ['#F3E3C3', '#D0D6AA'],
  sun: { x: 0.66, y: 0.42, radius: 0.13, color: '#FFFAEB' },
  hills: [
    { color: '#86A583', levels: [0.56, 0.5, 0.56, 0.6, 0.54] },
    { color: '#4F7F69', levels: [0.69, 0.75, 0.66, 0.67, 0.71] },
    { color: '#1F4D3A', levels: [0.8, 0.75, 0.8, 0.84, 0.78] },
  ],
};

const CANYON: Scene = {
  sky: ['#FBE6C8', '#F2BE94'],
  sun: { x: 0.32, y: 0.38, radius: 0.13, color: '#FFF6E3' },
  hills: [
    { color: '#DB8F68', levels: [0.66, 0.6, 0.56, 0.36, 0.56] },
    { color: '#B85F3C', levels: [0.64, 0.62, 0.8, 0.7, 0.66] },
    { color: '#7C331B', levels: [0.88, 0.84, 0.78, 0.9, 0.84] },
  ],
};

const LAKE: Scene = {
  sky: ['#E4EFE6', '#B5D6D3'],
  sun: { x: 0.68, y: 0.34, radius: 0.12, color: '#FFFDF4' },
  hills: [
    { color: '#7DB2B4', levels: [0.52, 0.42, 0.6, 0.62, 0.56] },
    { color: '#478691', levels: [0.72, 0.74, 0.68, 0.64, 0.72] },
    { color: '#1F515C', levels: [0.82, 0.8, 0.88, 0.86, 0.8] },
  ],
};

const DUSK: Scene = {
  sky: ['#F6D8B4', '#EBA482'],
  sun: { x: 0.66, y: 0.42, radius: 0.13, color: '#FFF3DC' },
  hills: [
    { color: '#C9776B', levels: [0.56, 0.44, 0.56, 0.66, 0.52] },
    { color: '#8D5676', levels: [0.7, 0.78, 0.62, 0.64, 0.72] },
    { color: '#4F3A66', levels: [0.82, 0.72, 0.82, 0.92, 0.8] },
  ],
};

/** The art of error states: gray peaks under cloud. */
export const ERROR_SCENE: Scene = {
  sky: ['#9FA8B0', '#DAD7D0'],
  sun: { x: 0.62, y: 0.46, radius: 0.1, color: '#F6F3EC' },
  skyDetail: 'clouds',
  hills: [
    { color: '#8F989F', levels: [0.62, 0.5, 0.6, 0.4, 0.54, 0.46, 0.6], terrain: 'peaks' },
    { color: '#667179', levels: [0.66, 0.76, 0.6, 0.74, 0.64], terrain: 'peaks' },
    { color: '#414B53', levels: [0.86, 0.8, 0.84, 0.9, 0.82] },
  ],
};

/** The art of empty states, by the accent of their screen. */
export const ACCENT_SCENES: Record<AccentName, Scene> = {
  brand: MEADOW,
  physical: CANYON,
  mental: LAKE,
  spirit: DUSK,
  achievement: CANYON,
  danger: CANYON,
};
