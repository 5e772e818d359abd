import type { Scene } from '@/theme/scenes';

export const BREATHWORK_COVERS: Record<string, Scene> = {
  'steady-breath': {
    sky: ['#D9EEF0', '#A5D3DE'],
    sun: { x: 0.34, y: 0.38, radius: 0.13, color: '#FFFEF5' },
    hills: [
      { color: '#6FB0C8', levels: [0.66, 0.6, 0.72, 0.6, 0.72, 0.64] },
      { color: '#3F84A8', levels: [0.77, 0.84, 0.72, 0.84, 0.72, 0.79] },
      { color: '#1C4468', levels: [0.92, 0.86, 0.98, 0.88, 0.98, 0.9] },
    ],
  },
  'room-to-breathe': {
    sky: ['#FDEBD0', '#F7C9A0'],
    sun: { x: 0.5, y: 0.42, radius: 0.11, color: '#FFFDF5' },
    hills: [
      { color: '#C9A9A6', levels: [0.48, 0.3, 0.5, 0.66, 0.52, 0.34, 0.46], terrain: 'peaks' },
      { color: '#8A7C94', levels: [0.56, 0.68, 0.74, 0.84, 0.76, 0.64, 0.58], terrain: 'peaks' },
      { color: '#3C3E58', levels: [0.86, 0.9, 0.94, 0.9, 0.86], terrain: 'forest' },
    ],
  },
  'four-corners': {
    sky: ['#FBDDB8', '#EE9F72'],
    sun: { x: 0.56, y: 0.34, radius: 0.1, color: '#FFF6E3' },
    hills: [
      {
        color: '#CF7550',
        levels: [0.68, 0.44, 0.44, 0.44, 0.68, 0.68, 0.68, 0.52, 0.52, 0.68],
        terrain: 'peaks',
      },
      {
        color: '#A24424',
        levels: [0.76, 0.76, 0.76, 0.76, 0.64, 0.64, 0.78, 0.78, 0.78, 0.72],
        terrain: 'peaks',
      },
      { color: '#5A2414', levels: [0.9, 0.86, 0.88, 0.92, 0.86] },
    ],
  },
  'even-tide': {
    sky: ['#CFE6E6', '#FBE6C0'],
    sun: { x: 0.6, y: 0.52, radius: 0.15, color: '#FFFAEC' },
    skyDetail: 'birds',
    hills: [
      { color: '#62AAA6', levels: [0.58, 0.58], terrain: 'water' },
      { color: '#357F82', levels: [0.82, 0.76, 0.86, 0.78, 0.86, 0.8] },
      { color: '#154A52', levels: [0.9, 0.96, 0.86, 0.96, 0.88, 0.92] },
    ],
  },
  'long-way-down': {
    sky: ['#14263F', '#3F6484'],
    sun: { x: 0.7, y: 0.32, radius: 0.12, color: '#EAF0E4', isCrescent: true },
    skyDetail: 'stars',
    hills: [
      { color: '#34547A', levels: [0.36, 0.46, 0.44, 0.6, 0.58, 0.72, 0.76], terrain: 'peaks' },
      { color: '#223B5C', levels: [0.56, 0.62, 0.76, 0.82, 0.88] },
      { color: '#101E36', levels: [0.78, 0.82, 0.9, 0.94, 0.96] },
    ],
  },
};
