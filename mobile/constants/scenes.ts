/** The colours of Home's road scene at each time of day. Every `skyTop` is dark enough for white text. */
export interface Scene {
  skyTop: string;
  skyMiddle: string;
  horizon: string;
  sun: string;
  sunY: number;
  mountains: string;
  ridge: string;
  hills: string;
  hasStars: boolean;
}

export const ROAD_COLORS = { asphalt: '#1c1712', edgeLine: '#f2a93b', laneLine: '#f3eadc' };

export const SCENES = {
  dawn: {
    skyTop: '#23264d',
    skyMiddle: '#84486a',
    horizon: '#f6b87c',
    sun: '#fff0c9',
    sunY: 84,
    mountains: '#5a4263',
    ridge: '#41324c',
    hills: '#27301f',
    hasStars: false,
  },
  day: {
    skyTop: '#144a86',
    skyMiddle: '#2469ab',
    horizon: '#b5dcef',
    sun: '#fff6d6',
    sunY: 30,
    mountains: '#4a7795',
    ridge: '#396b68',
    hills: '#2c5a30',
    hasStars: false,
  },
  dusk: {
    skyTop: '#2e1932',
    skyMiddle: '#96402c',
    horizon: '#f0a040',
    sun: '#ffe0a0',
    sunY: 78,
    mountains: '#6d3426',
    ridge: '#4f291b',
    hills: '#33220f',
    hasStars: false,
  },
  night: {
    skyTop: '#090c1f',
    skyMiddle: '#171d3d',
    horizon: '#45395a',
    sun: '#e9e6f2',
    sunY: 32,
    mountains: '#211f3a',
    ridge: '#1a182b',
    hills: '#191710',
    hasStars: true,
  },
} satisfies Record<string, Scene>;
