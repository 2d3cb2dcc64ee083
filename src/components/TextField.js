import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { countCharacters } from '../../domain/validation';
import { layout, spacing, typography, useTheme } from '../theme';
import { Field, getControlStyle } from './Field';
import { IconButton } from './IconButton';

/**
 * @typedef {import('react-native').TextInputProps & {label: string,
 *   icon: import('lucide-react-native').LucideIcon, helperText?: string,
 *   errorMessage?: string | null, characterLimit?: number, isPassword?: boolean,
 *   trailing?: import('react').ReactNode}} TextFieldProps `characterLimit` shows a counter and
 *   never truncates, so pasted text is not lost.
 */

/** @param {TextFieldProps} props */
export function TextField(props) {
  const { label, icon: Icon, helperText, errorMessage, characterLimit, ...controlProps } = props;
  const { isPassword, trailing, onBlur, ...inputProps } = controlProps;
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counterText = characterLimit && `${countCharacters(props.value)}/${characterLimit}`;

  return (
    <Field {...{ label, helperText, errorMessage, counterText }} isActive={isFocused}>
      <View style={getControlStyle(colors, { hasError: Boolean(errorMessage), isFocused })}>
        <View style={props.multiline && styles.multilineIcon}>
          <Icon size={18} color={isFocused ? colors.accentText : colors.textSecondary} />
        </View>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

/**
 * A `TextField` bound to a react-hook-form field.
 * @param {TextFieldProps & {control: import('react-hook-form').Control, name: string}} props
 */
export function FormTextField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.controlHeight - 2,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingTop: 15, paddingBottom: 15, textAlignVertical: 'top' },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: spacing.lg },
});
