import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { MaxFontScaleContext } from './AppText';

/** At 200%, a banner and a footer together would leave a small screen almost no room to scroll. */
const MAX_FONT_SCALE = 1.4;

/** A banner or footer beside a PageScrollView. Its page-colored shadow fades the content that scrolls under it. */
export function FixedBar({ style, ...viewProps }: ViewProps) {
  const { page } = useTheme().colors;
  const colorStyle = { backgroundColor: page, boxShadow: `0 0 6px 4px ${page}` };
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={[styles.bar, colorStyle, style]} {...viewProps} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter },
});
