import type { FirstAidContent } from '../firstAidTopic';
import { PARACETAMOL_STEP, splitKeywords } from './sharedText';

export const BITES_AND_STINGS: FirstAidContent[] = [
  {
    id: 'ticks',
    title: 'Ticks',
    summary: 'A speck attached to the skin',
    signs: [
      'A speck attached to the skin',
      'Lyme disease: a spreading round rash, usually after 1–4 weeks but up to 3 months later, or a flu-like illness',
    ],
    do: [
      'Remove it promptly. Grip it at the skin with fine tweezers and pull steadily, or use a tick tool.',
      'Wash the bite.',
      'Check the whole body for more.',
      'Call 999 if there are signs of anaphylaxis.',
      'If a rash or a flu-like illness follows, contact a GP promptly.',
    ],
    dont: ['Don’t crush the tick.', 'Don’t burn it or put oil on it.'],
    keywords: splitKeywords(`tick, tick bite, remove tick, Lyme disease, bullseye, round rash, circular rash,
      ring rash, bull’s eye rash, tweezers`),
  },
  {
    id: 'adder-bite',
    title: 'Adder bite',
    summary: 'Pain and spreading swelling',
    signs: [
      'Pain and spreading swelling',
      'Vomiting or feeling faint',
      'Signs may take over 2 hours to appear',
    ],
    do: [
      'Call 999 for every bite.',
      'Keep the person and the bitten limb still.',
      'Take off jewellery and loosen clothing.',
      'Watch for anaphylaxis.',
      PARACETAMOL_STEP,
    ],
    dont: [
      'Don’t suck or cut the bite.',
      'Don’t use ice or a tourniquet.',
      'Don’t give aspirin or ibuprofen.',
      'Don’t try to catch the snake.',
    ],
    keywords: splitKeywords(`snake, snake bite, bitten by snake, adder, viper, venom, fangs`),
  },
  {
    id: 'insect-stings',
    title: 'Insect stings and bites',
    summary: 'Wasps, bees, midges, clegs',
    signs: ['Pain', 'Swelling', 'Itching'],
    do: [
      'Call 999 for trouble breathing, a swollen mouth or throat, faintness, or a severe reaction in the past. Check for anaphylaxis.',
      'Scrape the sting out sideways.',
      'Wash the area and raise it.',
      'Hold a cold compress on it for 15–20 minutes.',
      'For a sting in the mouth, give sips of cold water.',
      'They can take an antihistamine.',
    ],
    dont: ['Don’t use tweezers on a sting.', 'Don’t scratch.', 'Don’t use vinegar or bicarbonate of soda.'],
    keywords: splitKeywords(`wasp, bee, hornet, midge, cleg, horse fly, mosquito, ant, bug, sting, stung,
      bite, bitten, itchy, antihistamine`),
  },
];
