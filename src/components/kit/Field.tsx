import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { textDirection, type Direction } from '../../../core/text/textDirection';
import { useDirection } from '../../i18n/useDirection';
import { colors, hues, radius, sizes, space, typography } from '../../theme/tokens';
import { AppText } from './AppText';
import { textDirectionProps } from './directionProps';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** That of the typed text, unless given. */
  direction?: Direction;
  ref?: Ref<TextInput>;
}

export const Field = ({ label, hint, error, direction, style, ...rest }: FieldProps) => {
  const interfaceDirection = useDirection();
  const props = textDirectionProps(direction ?? textDirection(rest.value ?? '') ?? interfaceDirection);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        {...rest}
        {...props}
        // An input aligns its own text by the script typed; a forced side would be taken literally on Android.
        style={[props.style, styles.input, rest.multiline && styles.multiline, !!error && styles.invalid, style]}
      />
      {error ? (
        <AppText role="alert" hue="red">
          {error}
        </AppText>
      ) : (
        !!hint && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: sizes.touch + space.xs,
    padding: space.md,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.controlEdge,
    backgroundColor: colors.stage,
    color: colors.body,
    fontSize: typography.reading.fontSize,
    textAlign: undefined,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  invalid: { borderColor: hues.red.strong },
});
