import type { Scene } from '@/theme/scenes';

import { BREATHWORK_COVERS } from './breathwork';
import { MEDITATION_COVERS } from './meditation';
import { REFLECTION_COVERS } from './reflection';

const COVERS = { ...MEDITATION_COVERS, ...BREATHWORK_COVERS, ...REFLECTION_COVERS };

const DEFAULT_COVER: Scene = {
  sky: ['#1C2136', '#5B5583'],
  sun: { x: 0.5, y: 0.36, radius: 0.11, color: '#F3E6C8', isCrescent: true },
  skyDetail: 'stars',
  hills: [
    { color: '#45436E', levels: [0.52, 0.5, 0.68, 0.66, 0.54] },
    { color: '#31345A', levels: [0.66, 0.66], terrain: 'water' },
    { color: '#171A30', levels: [0.86, 0.88, 0.96, 0.92, 0.84], terrain: 'forest' },
  ],
};

/** The timer gets the default cover, and so does a title that is newer than the app. */
export function getCoverScene(trackId = ''): Scene {
  return COVERS[trackId] ?? DEFAULT_COVER;
}
