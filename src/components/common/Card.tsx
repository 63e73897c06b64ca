import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

/** A surface on the screen's background. Rows bring their own padding; other content sets it. */
export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="detailStrong" color="textSecondary" style={useStyles().title}>
      {title}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.md,
    backgroundColor: colors.border,
  },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
}));
