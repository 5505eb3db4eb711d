import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError, Figure, Section } from '../../../components/ui';
import { CODE_LENGTH } from '../../../domain/server/accountContract';
import { RADII } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useTheme, useThemedStyles } from '../../../theme/ThemeContext';
import { extractCode } from '../extractCode';

type Props = { code: string; error: string | null; onChange: (code: string) => void };

const LABEL = 'Sign-in code';

/** One text input under a row of digit cells, so that paste and autofill work as in any field. */
export function CodeField({ code, error, onChange }: Props) {
  const { scheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Section title={LABEL}>
      <View>
        <TextInput
          aria-label={LABEL}
          value={code}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          onChangeText={(text) => onChange(extractCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === code.length && styles.activeCell,
                error !== null && styles.invalidCell,
              ]}
            >
              <Figure value={code.charAt(index)} size="medium" />
            </View>
          ))}
        </View>
      </View>
      <FieldError message={error} />
    </Section>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    // Covered by the cells, not transparent: iOS sends no touches to a view with zero opacity.
    input: { color: colors.page, outlineWidth: 0, outlineStyle: 'solid' },
    cells: { flexDirection: 'row', gap: 8, pointerEvents: 'none', backgroundColor: colors.page },
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 62,
      borderRadius: RADII.control,
      borderWidth: 1.5,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    activeCell: { borderColor: colors.accent },
    invalidCell: { borderColor: colors.danger },
  });
