import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { WalkLink } from '../../../components/shared/walks/WalkLink';
import { WalkThumbnail } from '../../../components/shared/walks/WalkThumbnail';
import { AppText, Divider } from '../../../components/ui';
import { formatDate } from '../../../domain/format';
import { formatWalkStats } from '../../../domain/walks/formatWalk';
import type { Walk } from '../../../domain/walks/walk';
import { useUnits } from '../../../hooks/useUnits';
import { RADII, SPACING } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';

type Props = { walk: Walk; isFirst: boolean; isLast: boolean };

/** A row of History. Rows are virtualized one by one, so each draws its own part of its month's card. */
export const WalkRow = memo(function WalkRow({ walk, isFirst, isLast }: Props) {
  const styles = useThemedStyles(createStyles);
  const units = useUnits();
  const { distance, ascent } = formatWalkStats(walk.stats, units);
  const statsText = walk.stats.maxAltM === null ? distance : `${distance} · ↑${ascent}`;

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <WalkLink walk={walk} style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {walk.title}
          </AppText>
          <AppText variant="secondary">{`${formatDate(walk.startedAtMs, 'weekdayAndDay')} · ${statsText}`}</AppText>
        </View>
        <WalkThumbnail walk={walk} width={84} height={46} />
      </WalkLink>
    </View>
  );
});

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { paddingHorizontal: SPACING.cardPadding, backgroundColor: colors.card },
    first: { marginTop: SPACING.cardGap, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    last: {
      marginBottom: SPACING.cardGap,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 66, paddingVertical: 10 },
    text: { flex: 1 },
  });
