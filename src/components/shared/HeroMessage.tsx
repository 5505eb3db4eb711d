import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, HeroCard } from '../ui';

type Props = {
  label: string;
  labelColor?: 'accent' | 'danger';
  title: string;
  message: ReactNode;
  children?: ReactNode;
};

/** The hero card that introduces a screen. `children` render below the message. */
export function HeroMessage({ label, labelColor = 'accent', title, message, children }: Props) {
  return (
    <HeroCard>
      <View style={styles.text}>
        <AppText variant="label" color={labelColor}>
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
