import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Page, PageScrollView } from './Page';

/** Provided by tabs that are pushed over another screen, to give each large title a Back button. */
export const TabExitContext = createContext<(() => void) | null>(null);

type TitleProps = { title: string; action?: ReactNode };

export function LargeTitle({ title, action }: TitleProps) {
  const exitTabs = useContext(TabExitContext);
  return (
    <View style={styles.header}>
      {exitTabs && <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={exitTabs} />}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

/** The frame of a tab: a large title that scrolls with its cards. */
export function TabScreen({ children, ...titleProps }: TitleProps & { children: ReactNode }) {
  return (
    <Page>
      <PageScrollView>
        <LargeTitle {...titleProps} />
        {children}
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 50, paddingTop: 6 },
  title: { flex: 1 },
});
