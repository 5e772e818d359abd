import { ACCENT_SCENES, type Scene } from '@/theme/scenes';

export const MEDITATION_COVERS: Record<string, Scene> = {
  'first-breath': {
    sky: ['#F6E9C6', '#D3DBAE'],
    sun: { x: 0.68, y: 0.44, radius: 0.13, color: '#FFFAEB' },
    skyDetail: 'birds',
    hills: [
      { color: '#8FAE88', levels: [0.62, 0.52, 0.58, 0.66, 0.56] },
      { color: '#4F7F69', levels: [0.7, 0.8, 0.7, 0.64, 0.74] },
      { color: '#1F4D3A', levels: [0.86, 0.78, 0.84, 0.92, 0.82] },
    ],
  },
  'evening-stillness': ACCENT_SCENES.spirit,
  'after-training': {
    sky: ['#DDEBE2', '#A9D2D0'],
    sun: { x: 0.72, y: 0.32, radius: 0.11, color: '#FFFDF4' },
    hills: [
      { color: '#7DB2B4', levels: [0.58, 0.34, 0.5, 0.42, 0.62, 0.52, 0.6], terrain: 'peaks' },
      { color: '#478691', levels: [0.68, 0.68], terrain: 'water' },
      { color: '#1B4854', levels: [0.74, 0.8, 0.96, 0.94, 0.86] },
    ],
  },
  'toward-sleep': {
    sky: ['#1F1B3D', '#54447E'],
    sun: { x: 0.66, y: 0.42, radius: 0.13, color: '#F3E6C8' },
    skyDetail: 'stars',
    hills: [
      { color: '#453872', levels: [0.62, 0.5, 0.64, 0.72, 0.62] },
      { color: '#30274F', levels: [0.78, 0.92, 0.74, 0.7, 0.82] },
      { color: '#191530', levels: [0.92, 0.8, 0.92, 0.98, 0.88] },
    ],
  },
  'open-window': {
    sky: ['#BFDDF0', '#F4EFD6'],
    sun: { x: 0.64, y: 0.4, radius: 0.1, color: '#FFFFFF' },
    skyDetail: 'clouds',
    hills: [
      { color: '#B5CC8E', levels: [0.72, 0.68, 0.64, 0.68, 0.74] },
      { color: '#7BA36A', levels: [0.76, 0.84, 0.8, 0.72, 0.74] },
      { color: '#2F5B41', levels: [0.9, 0.88, 0.92, 0.92, 0.88], terrain: 'forest' },
    ],
  },
  'one-to-ten': {
    sky: ['#FBE9C0', '#F3C879'],
    sun: { x: 0.26, y: 0.36, radius: 0.12, color: '#FFFBEA' },
    hills: [
      {
        color: '#DDA354',
        levels: [0.72, 0.72, 0.6, 0.6, 0.48, 0.48, 0.36, 0.36],
        terrain: 'terraces',
      },
      {
        color: '#B4763A',
        levels: [0.84, 0.84, 0.84, 0.72, 0.72, 0.6, 0.6, 0.6],
        terrain: 'terraces',
      },
      {
        color: '#5F3A1E',
        levels: [0.94, 0.94, 0.94, 0.94, 0.86, 0.86, 0.78, 0.78],
        terrain: 'terraces',
      },
    ],
  },
  'name-it-softly': {
    sky: ['#E6E1F2', '#C9C3E2'],
    sun: { x: 0.5, y: 0.46, radius: 0.09, color: '#FFFFFF' },
    skyDetail: 'clouds',
    hills: [
      { color: '#ABA5D0', levels: [0.5, 0.56, 0.74, 0.58, 0.48] },
      { color: '#7F7AB0', levels: [0.64, 0.7, 0.86, 0.76, 0.62] },
      { color: '#3E3A6B', levels: [0.82, 0.88, 0.96, 0.9, 0.8] },
    ],
  },
  'wishing-well': {
    sky: ['#FCE4DA', '#F5B5B0'],
    sun: { x: 0.5, y: 0.56, radius: 0.18, color: '#FFF6EA' },
    skyDetail: 'birds',
    hills: [
      { color: '#DE8C96', levels: [0.54, 0.6, 0.72, 0.64, 0.52] },
      { color: '#B05C7A', levels: [0.68, 0.68], terrain: 'water' },
      { color: '#5E2C4C', levels: [0.8, 0.94, 0.98, 0.94, 0.78] },
    ],
  },
};
