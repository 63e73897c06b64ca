import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { fonts, radii, shadows, spacing, typography } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          hexColor={colors.textSecondary}
          label={t('search.clear')}
          onPress={clearQuery}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.inset,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.low,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
}));
