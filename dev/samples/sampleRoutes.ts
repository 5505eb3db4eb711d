import type { MarkType } from '../../src/domain/walks/walk';

type Stop = { type: MarkType; text?: string; durationMin: number };

/** A National Grid position in hundreds of metres, a height, and what the walker marks there. */
export type SampleWaypoint = [eastingHm: number, northingHm: number, altM: number, stop?: Stop];

export type SampleRoute = { title: string; waypoints: SampleWaypoint[] };

// Sketches of well-known circuits. They are not accurate enough to navigate by.

export const FAIRFIELD_HORSESHOE: SampleRoute = {
  title: 'Fairfield Horseshoe',
  waypoints: [
    [3376.5, 5047.5, 55],
    [3375, 5055, 105, { type: 'gate', durationMin: 1 }],
    [3377, 5067, 330, { type: 'viewpoint', text: 'The whole length of Windermere', durationMin: 4 }],
    [3374, 5078, 508],
    [3374, 5081, 492],
    [3374, 5088, 656],
    [3375, 5104, 792, { type: 'rest', durationMin: 14 }],
    [3372, 5109, 758],
    [3368, 5113, 822, { type: 'hazard', text: 'Ice on the rocks down to Link Hause', durationMin: 2 }],
    [3366, 5115, 780],
    [3359, 5117, 873, { type: 'summit', durationMin: 25 }],
    [3356, 5108, 736],
    [3356, 5104, 766],
    [3354, 5093, 585],
    [3356, 5083, 612, { type: 'note', text: 'Red deer below Erne Crag', durationMin: 6 }],
    [3355, 5072, 450],
    [3364, 5064, 85, { type: 'water', durationMin: 5 }],
    [3370, 5058, 68],
    [3372, 5051, 50],
  ],
};

export const SAMPLE_ROUTES: SampleRoute[] = [
  FAIRFIELD_HORSESHOE,
  {
    title: 'Catbells',
    waypoints: [
      [3247, 5212, 110],
      [3245, 5206, 338, { type: 'viewpoint', durationMin: 5 }],
      [3245, 5203, 318],
      [3244, 5199, 451, { type: 'summit', durationMin: 15 }],
      [3244, 5192, 360],
      [3250, 5186, 110, { type: 'gate', durationMin: 1 }],
      [3253, 5197, 82],
      [3251, 5208, 88],
    ],
  },
  {
    title: 'Helvellyn by Striding Edge and Swirral Edge, with Catstye Cam',
    waypoints: [
      [3386, 5169, 155],
      [3376, 5167, 215, { type: 'gate', durationMin: 1 }],
      [3368, 5160, 560],
      [3359, 5155, 710, { type: 'rest', durationMin: 12 }],
      [3351, 5149, 860],
      [3345, 5149, 825, { type: 'hazard', text: 'The chimney is polished', durationMin: 6 }],
      [3342, 5151, 950, { type: 'summit', durationMin: 30 }],
      [3345, 5156, 810],
      [3348, 5158, 890],
      [3353, 5159, 670],
      [3358, 5168, 470, { type: 'water', durationMin: 4 }],
      [3365, 5174, 330],
      [3379, 5172, 205],
    ],
  },
  {
    title: 'Pen y Fan and Cribyn',
    waypoints: [
      [3024, 2248, 310],
      [3019, 2236, 560],
      [3015, 2225, 620, { type: 'rest', durationMin: 8 }],
      [3012, 2216, 886, { type: 'summit', durationMin: 20 }],
      [3019, 2211, 665],
      [3023, 2213, 795, { type: 'viewpoint', durationMin: 10 }],
      [3031, 2226, 540],
      [3037, 2236, 330, { type: 'gate', durationMin: 1 }],
      [3033, 2246, 300],
    ],
  },
  {
    title: 'Scafell Pike',
    waypoints: [
      [3187, 5085, 78],
      [3186, 5077, 130],
      [3195, 5073, 290, { type: 'water', durationMin: 5 }],
      [3205, 5072, 580, { type: 'rest', durationMin: 10 }],
      [3210, 5069, 830],
      [3215, 5072, 978, { type: 'summit', text: 'In cloud, of course', durationMin: 22 }],
      [3211, 5079, 735],
      [3209, 5082, 807, { type: 'viewpoint', durationMin: 8 }],
      [3216, 5085, 560],
      [3211, 5093, 250],
      [3196, 5092, 115],
    ],
  },
  {
    title: 'Coniston Old Man',
    waypoints: [
      [3302, 4975, 60],
      [3294, 4980, 160],
      [3284, 4981, 310, { type: 'note', text: 'Old quarry cables across the path', durationMin: 3 }],
      [3276, 4982, 548, { type: 'water', durationMin: 10 }],
      [3272, 4978, 803, { type: 'summit', durationMin: 20 }],
      [3266, 4984, 649],
      [3262, 4978, 778, { type: 'viewpoint', durationMin: 12 }],
      [3259, 4965, 606],
      [3274, 4964, 350],
      [3289, 4970, 228, { type: 'gate', durationMin: 1 }],
    ],
  },
];
