import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Opens `url` outside the app. */
export function TextLink({ label, url }: { label: string; url: string }) {
  const { device } = useAdapters();
  return (
    <Touchable role="link" onPress={() => void device.openUrl(url)} style={styles.link}>
      <AppText variant="detail" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
  },
  label: { textDecorationLine: 'underline' },
});
