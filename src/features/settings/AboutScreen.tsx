import { StyleSheet } from 'react-native';
import { Logo } from '../../components/shared/Logo';
import { AppText, HeroCard, ListGroup, ListRow, Section, StackScreen } from '../../components/ui';
import { useServices } from '../../hooks/useServices';

const CREDITS_BY_TITLE = {
  Maps: '© Mapbox, © OpenStreetMap contributors.',
  'National Grid': 'Calculated from Ordnance Survey’s published parameters.',
  'Outline of Great Britain': 'Made with Natural Earth, in the public domain.',
  'Sea level': 'The EGM96 geoid, from NGA and NASA.',
  'Magnetic north': 'The World Magnetic Model, from NOAA and the British Geological Survey.',
  Typefaces: 'DM Sans and DM Mono, by their project authors, under the SIL Open Font License 1.1.',
  Icons: 'Ionicons (MIT licence) and Material Design Icons (Apache licence 2.0).',
};

export function AboutScreen() {
  const { appVersion } = useServices().platform.device;
  return (
    <StackScreen title="About">
      <HeroCard style={styles.hero}>
        <Logo size={64} />
        <AppText variant="headline">Fellmark</AppText>
        <AppText variant="secondary">Version {appVersion}</AppText>
        <AppText color="textSecondary" align="center">
          A phone can fail on the hill. Always carry a map, compass and torch.
        </AppText>
      </HeroCard>
      <Section title="Credits">
        <ListGroup>
          {Object.entries(CREDITS_BY_TITLE).map(([title, credit]) => (
            <ListRow key={title} title={title} subtitle={credit} />
          ))}
        </ListGroup>
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: 6, paddingVertical: 24 } });
