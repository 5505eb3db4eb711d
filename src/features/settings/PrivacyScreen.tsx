import {
  AppText,
  HeroCard,
  IconBadge,
  type IconName,
  ListGroup,
  ListRow,
  Section,
  StackScreen,
} from '../../components/ui';

type Disclosure = { icon: IconName; title: string; detail: string };

const DISCLOSURES_BY_RECIPIENT: Record<string, Disclosure[]> = {
  'To Fellmark’s server': [
    {
      icon: 'mail-outline',
      title: 'Your email address',
      detail:
        'Only if you sign in. We use it to send your code and to look up your access, at sign-in and when the app opens.',
    },
    {
      icon: 'notifications-outline',
      title: 'A notification token',
      detail:
        'With your phone’s model and the app’s version. Only while you’re signed in with Notifications on.',
    },
    {
      icon: 'receipt-outline',
      title: 'Your store receipt',
      detail: 'With a random ID made for this install. Only if you subscribe or restore a purchase.',
    },
  ],
  'To other companies': [
    {
      icon: 'map-outline',
      title: 'Map tiles, from Mapbox',
      detail:
        'Showing or saving a map tells Mapbox which area you’re looking at, and it counts your phone as a user. Its location telemetry is switched off.',
    },
    {
      icon: 'location-outline',
      title: 'The postcode lookup',
      detail: 'Sends your position to Apple or Google, only when you tap Nearest postcode and agree.',
    },
    {
      icon: 'card-outline',
      title: 'Prices and payment',
      detail:
        'Your phone’s app store supplies prices, takes payment and tells Fellmark what you’ve bought. We never see your card.',
    },
    {
      icon: 'globe-outline',
      title: 'Your internet address',
      detail:
        'Each of these services sees it, and which software is asking, as any website would. Our server runs on Google’s Firebase.',
    },
  ],
  'Only when you send it': [
    {
      icon: 'share-outline',
      title: 'Texts, GPX files and backups',
      detail: 'Fellmark prepares them. You choose whether they go, and to whom.',
    },
  ],
};

export function PrivacyScreen() {
  return (
    <StackScreen title="What leaves this phone">
      <HeroCard>
        <AppText role="heading" variant="headline">
          Your walks stay with you
        </AppText>
        <AppText color="textSecondary">
          Fellmark never uploads your walks, photos, notes or plans. It has no advertising, analytics or
          tracking.
        </AppText>
      </HeroCard>
      {Object.entries(DISCLOSURES_BY_RECIPIENT).map(([recipient, disclosures]) => (
        <Section key={recipient} title={recipient}>
          <ListGroup>
            {disclosures.map(({ icon, title, detail }) => (
              <ListRow key={title} title={title} subtitle={detail} leading={<IconBadge icon={icon} />} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </StackScreen>
  );
}
