import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fonts, radii, spacing, typography } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="detailStrong">{label}</AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="detail" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
}));
