import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, HeroCard } from '../ui';

type Props = { label: string; title: string; message: ReactNode; children?: ReactNode };

/** The hero card that introduces a screen. `children` are its buttons. */
export function HeroMessage({ label, title, message, children }: Props) {
  return (
    <HeroCard>
      <View style={styles.text}>
        <AppText variant="label" color="accent">
          {label}
        </AppText>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ text: { gap: 6, paddingBottom: 2 } });
