import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useIsPremium } from '../../hooks/useIsPremium';
import { createStylesHook } from '../../hooks/useTheme';
import { MaxFontScaleContext } from '../common/AppText';

const BANNER_HEIGHT = 48;
const MAX_FONT_SCALE = 1.3;

/** Holds the `AdSlot` at a fixed height, so that no ad can move the controls above it. */
export function AdBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { AdSlot } = useAdapters();
  if (useIsPremium()) return null;
  return (
    <View style={styles.banner}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <AdSlot onRemoveAds={() => navigation.navigate('Premium')} />
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    height: BANNER_HEIGHT,
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
