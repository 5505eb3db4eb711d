import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../src/components/ui';
import { PALETTES } from '../../src/theme/palettes';
import { ThemeContext } from '../../src/theme/ThemeContext';
import type { DevSections } from './devControl';
import { DevMenu } from './DevMenu';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_WIDE_WINDOW_WIDTH = 820;
const WINDOW_PADDING = 8;

/**
 * In a wide window, shows the app at phone size beside the dev menu. In a narrow one, the app fills
 * the window and a handle in the left gutter opens the menu.
 */
export function PreviewFrame({ sections, children }: { sections: DevSections; children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WINDOW_WIDTH;
  // The sheet library measures the window, so its container extends above the panel to the window's height.
  const overflowHeight = Math.max(height - PHONE_SIZE.height, 2 * WINDOW_PADDING);
  const overflowStyle = { marginTop: -overflowHeight, paddingTop: overflowHeight };
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const narrowMenuStyle = isMenuOpen ? styles.overlayMenu : styles.closedMenu;

  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <View style={isWide ? styles.panel : styles.window}>
        <View style={[styles.sheetContainer, isWide && overflowStyle]}>{children}</View>
      </View>
      <ThemeContext value="dark">
        <View style={[styles.menu, isWide ? styles.panel : narrowMenuStyle]}>
          <DevMenu sections={sections} />
        </View>
      </ThemeContext>
      {!isWide && (
        <Touchable
          id="dev-menu-handle"
          accessibilityLabel="Dev menu"
          onPress={() => setIsMenuOpen(!isMenuOpen)}
          style={styles.handle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: WINDOW_PADDING,
    backgroundColor: '#55595A',
  },
  // The transform makes this the containing block of the sheets, which are fixed-position in a browser.
  sheetContainer: { flex: 1, transform: [{ translateX: 0 }] },
  panel: {
    width: PHONE_SIZE.width,
    height: '100%',
    maxHeight: PHONE_SIZE.height,
    borderRadius: 28,
    overflow: 'hidden',
  },
  menu: { backgroundColor: PALETTES.dark.page },
  overlayMenu: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '60%' },
  closedMenu: { display: 'none' },
  handle: {
    position: 'absolute',
    left: 0,
    top: '28%',
    width: 14,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#7B4DFFAA',
  },
});
