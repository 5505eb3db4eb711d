import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from './AppText';
import { type LinkAction, TextLink } from './TextLink';

type Props = { title: string; action?: LinkAction; children?: ReactNode };

/** An uppercase heading, with an optional link, above its cards. */
export function Section({ title, action, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {action && <TextLink {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.cardGap, paddingTop: SPACING.sectionGap - SPACING.cardGap },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    // The height of a link, so that the cards start at the same offset with or without one.
    minHeight: TEXT_STYLES.secondaryBold.lineHeight,
    marginVertical: -2,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
