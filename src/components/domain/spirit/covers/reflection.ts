import type { Scene } from '@/theme/scenes';

export const REFLECTION_COVERS: Record<string, Scene> = {
  'three-lines': {
    sky: ['#F8E2C4', '#EFBE9C'],
    sun: { x: 0.3, y: 0.42, radius: 0.12, color: '#FFF8E8' },
    hills: [
      { color: '#C4704C', levels: [0.64, 0.62, 0.54, 0.48, 0.52] },
      { color: '#3B7682', levels: [0.76, 0.74, 0.68, 0.62, 0.66] },
      { color: '#46325F', levels: [0.9, 0.88, 0.82, 0.76, 0.8] },
    ],
  },
  'one-intention': {
    sky: ['#CBDDEB', '#FBE3B8'],
    sun: { x: 0.74, y: 0.4, radius: 0.09, color: '#FFFDF2' },
    hills: [
      { color: '#A9B4CC', levels: [0.66, 0.58, 0.68, 0.62, 0.7, 0.6, 0.66], terrain: 'peaks' },
      {
        color: '#5F7099',
        levels: [0.86, 0.72, 0.52, 0.28, 0.5, 0.6, 0.74, 0.82, 0.88],
        terrain: 'peaks',
      },
      { color: '#27345A', levels: [0.9, 0.84, 0.9, 0.94, 0.88] },
    ],
  },
  'many-hands': {
    sky: ['#F4EBC2', '#DDD489'],
    sun: { x: 0.5, y: 0.36, radius: 0.12, color: '#FFFDEE' },
    hills: [
      { color: '#A5B065', levels: [0.58, 0.6, 0.64, 0.6, 0.56], terrain: 'forest' },
      { color: '#6B8548', levels: [0.78, 0.72, 0.7, 0.76, 0.78] },
      { color: '#2C4626', levels: [0.92, 0.9, 0.86, 0.9, 0.92], terrain: 'forest' },
    ],
  },
  'after-a-setback': {
    sky: ['#9FAFBE', '#F1DFC0'],
    sun: { x: 0.66, y: 0.5, radius: 0.12, color: '#FFF9EA' },
    skyDetail: 'clouds',
    hills: [
      {
        color: '#8797A3',
        levels: [0.52, 0.64, 0.48, 0.66, 0.6, 0.7, 0.54, 0.62],
        terrain: 'peaks',
      },
      { color: '#586B7A', levels: [0.72, 0.66, 0.8, 0.74, 0.82, 0.7], terrain: 'peaks' },
      { color: '#283641', levels: [0.92, 0.9, 0.88, 0.84, 0.8] },
    ],
  },
  'week-in-balance': {
    sky: ['#3B2A55', '#D98A7A'],
    sun: { x: 0.5, y: 0.48, radius: 0.11, color: '#FFEBD0' },
    skyDetail: 'stars',
    hills: [
      { color: '#7B4A72', levels: [0.56, 0.4, 0.56, 0.66, 0.56, 0.4, 0.56], terrain: 'peaks' },
      { color: '#553765', levels: [0.65, 0.65], terrain: 'water' },
      { color: '#261A3A', levels: [0.84, 0.9, 0.96, 0.9, 0.84], terrain: 'forest' },
    ],
  },
};
