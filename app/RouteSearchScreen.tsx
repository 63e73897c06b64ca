import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../src/components/common/IconButton';
import { ModeFilter } from '../src/components/route/ModeFilter';
import { SearchField } from '../src/components/search/SearchField';
import { SearchResults } from '../src/components/search/SearchResults';
import { spacing } from '../src/constants/theme';
import { createStylesHook } from '../src/hooks/useTheme';
import type { TransitMode } from '../src/models/api';

export function RouteSearchScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [mode, setMode] = useState<TransitMode | null>(null);
  // The field shows each keystroke before the list renders its results.
  const deferredQuery = useDeferredValue(query);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton
          variant="scrim"
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <SearchField value={query} onChange={setQuery} />
      </View>
      <ModeFilter value={mode} onChange={setMode} />
      <SearchResults
        query={deferredQuery}
        mode={mode}
        onQueryChange={setQuery}
        onModeChange={setMode}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.inset,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
