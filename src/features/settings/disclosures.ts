import type { Fact } from '../../components/shared/FactList';

/** docs/privacy.md states the same facts. */
export const DISCLOSURES_BY_HEADING: Record<string, Fact[]> = {
  'To Fellmark’s server': [
    {
      icon: 'mail-outline',
      title: 'Your email address',
      message:
        'Only if you sign in. Our mail provider sends your code, and we check your access each time you open the app.',
    },
    {
      icon: 'notifications-outline',
      title: 'A notification token',
      message:
        'Issued by Apple or Google, and sent with your phone’s model and the app’s version. Only while you’re signed in with Notifications on.',
    },
    {
      icon: 'receipt-outline',
      title: 'Your store receipt',
      message:
        'With a random ID made for this install, when you subscribe or restore and about once a day after that. If you’re signed in, the request also carries your sign-in. We don’t store the two together.',
    },
  ],
  'To other companies': [
    {
      icon: 'map-outline',
      title: 'Map tiles, from Mapbox',
      message:
        'Showing or saving a map tells Mapbox the area, which on a walk is roughly where you are. It counts your phone as a user. Its location telemetry is switched off.',
    },
    {
      icon: 'location-outline',
      title: 'The postcode lookup',
      message: 'Sends your position to Apple or Google, only when you tap Nearest postcode and agree.',
    },
    {
      icon: 'card-outline',
      title: 'Prices and payment',
      message:
        'Your phone’s app store supplies prices, takes payment and tells Fellmark what you’ve bought. A purchase gives it the random install ID. We never see your card.',
    },
    {
      icon: 'globe-outline',
      title: 'Your internet address',
      message:
        'Each of these services sees it, and which software is asking, as any website would. Our server runs on Google’s Firebase.',
    },
    {
      icon: 'phone-portrait-outline',
      title: 'Your phone’s own services',
      message:
        'Dictation and location finding may contact Apple, Google or your keyboard’s maker. Your phone’s settings decide.',
    },
  ],
  'Only when you send it': [
    {
      icon: 'share-outline',
      title: 'Texts, GPX files and backups',
      message:
        'You choose whether they go, and to whom. A backup isn’t encrypted, and holds your routes, notes, photos, plans and their contacts.',
    },
  ],
  'Taking it back': [
    {
      icon: 'log-out-outline',
      title: 'Signing out',
      message:
        'Removes your notification token from the server. If you’re offline, the phone keeps your sign-in out of sight until it has done that.',
    },
    {
      icon: 'trash-outline',
      title: 'Deleting your account',
      message:
        'Removes your address, your notification tokens and any access you were granted. The record of a purchase stays, under the random ID.',
    },
  ],
};
