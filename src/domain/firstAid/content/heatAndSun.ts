import type { FirstAidContent } from '../firstAidTopic';
import { CPR_STEP, PARACETAMOL_STEP, splitKeywords } from './sharedText';

export const HEAT_AND_SUN: FirstAidContent[] = [
  {
    id: 'heat-exhaustion',
    title: 'Heat exhaustion and dehydration',
    summary: 'Thirsty, dizzy, cramping',
    signs: ['Thirst and dark urine', 'Headache, dizziness or feeling sick', 'Cramps', 'Clammy skin'],
    do: [
      'If they are confused or having a fit, call 999 now and treat it as heatstroke.',
      'Move them into shade and take off spare layers.',
      'Give sips of water or a rehydration drink.',
      'Wet their skin and fan them.',
      'Call 999 if they are no better in 30 minutes.',
    ],
    dont: ['Don’t force litres of water on them. Drinking too much looks similar, and can kill.'],
    keywords: splitKeywords(`too hot, thirsty, dehydrated, cramp, leg cramp, dizzy, lightheaded, headache,
      exhausted, tired, feeling sick, nausea, sweating, dry mouth, dark urine, no water, out of water,
      not drinking, not enough water`),
  },
  {
    id: 'heatstroke',
    title: 'Heatstroke',
    summary: 'Hot and confused',
    signs: [
      'Hot and confused, having a fit or collapsing',
      'Body temperature above 40°C',
      'The skin may be dry or sweating',
    ],
    do: [
      'Call 999.',
      'Start cooling them at once. Move them into shade and take off their outer layers.',
      'Keep drenching them with cold water, and fan them.',
      'Stop when their temperature is normal: 37.5°C under the arm. Start again if they heat up.',
      CPR_STEP,
    ],
    dont: ['Don’t delay cooling.', 'Don’t give aspirin or paracetamol.'],
    keywords: splitKeywords(`heat stroke, sun stroke, overheating, overheated, hyperthermia, hot and confused,
      collapsed in heat, high temperature, stopped sweating, not sweating`),
  },
  {
    id: 'sunburn',
    title: 'Sunburn',
    summary: 'Hot, sore skin',
    signs: ['Hot, sore skin', 'Darker skin may not turn red'],
    do: [
      'Cover the skin from the sun.',
      'Cool it with water, then put on aftersun.',
      'Give them water to drink.',
      PARACETAMOL_STEP,
      'Call 111 for blisters, fever or dizziness, or for a young child.',
      'Call 999 if there are signs of heatstroke.',
    ],
    dont: ['Don’t use ice.', 'Don’t use petroleum jelly.', 'Don’t pop blisters.'],
    keywords: splitKeywords(`sun, sun burn, sun burnt, sun burned, burnt by sun, peeling, red skin, sun cream,
      aftersun`),
  },
];
