import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, HeroCard } from '../../../components/ui';

type Props = { label: string; title: string; message: ReactNode; children?: ReactNode };

export function AccountHero({ label, title, message, children }: Props) {
  return (
    <HeroCard style={styles.card}>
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

const styles = StyleSheet.create({ card: { marginBottom: 4 }, text: { gap: 6 } });
