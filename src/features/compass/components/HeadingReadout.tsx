import { StyleSheet, View } from 'react-native';
import { AppText, Figure } from '../../../components/ui';
import { formatBearing, getCompassPoint } from '../../../domain/compass/bearings';
import { useCompass, useHeadingDeg } from '../useCompass';

/** The hub does not grow with the system text size. */
const CAPTION_MAX_FONT_SCALE = 1.15;

export function HeadingReadout() {
  const headingDeg = useHeadingDeg();
  const northReference = useCompass((state) => state.reading?.northReference);
  const isReliable = useCompass((state) => state.reading?.quality === 'reliable');

  if (headingDeg === null) return <HubCaption text="Starting…" />;

  const heading = formatBearing(headingDeg);
  const caption = isReliable ? `${getCompassPoint(headingDeg)} · ${northReference}` : 'Unreliable';
  return (
    <View accessible role="group" aria-label={`Heading: ${heading}, ${caption}`} style={styles.readout}>
      <Figure value={heading} size="large" color={isReliable ? 'textPrimary' : 'warning'} />
      <HubCaption text={caption} />
    </View>
  );
}

function HubCaption({ text }: { text: string }) {
  return (
    <AppText variant="secondary" maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ readout: { alignItems: 'center' } });
