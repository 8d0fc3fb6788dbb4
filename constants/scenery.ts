/** The colours of the drawn landscapes that stand in for photos. Like photos, they ignore dark mode. */
export const SCENERY = {
  dawn: { sky: ['#FFB3A1', '#FFE6C4'], sun: '#FFFCF5', ridges: ['#E58F8B', '#A9677D', '#54476B'] },
  noon: { sky: ['#7FAEFF', '#E2EEFF'], sun: '#FFFFFF', ridges: ['#9DBCEB', '#5B8AC9', '#2C5487'] },
  meadow: {
    sky: ['#BFE6DC', '#FBF6DC'],
    sun: '#FFD37A',
    ridges: ['#93C9A8', '#55A183', '#2B6658'],
  },
  dune: { sky: ['#F6D9AE', '#FFF3DF'], sun: '#FF9191', ridges: ['#EDB983', '#D68F5C', '#9E5C3F'] },
  night: { sky: ['#27305C', '#7D76AC'], sun: '#FFF3D6', ridges: ['#565589', '#383B69', '#1F2345'] },
} as const;

export type Mood = keyof typeof SCENERY;

/** The paper of a drawn print. */
export const PAPER = '#FFFFFF';
