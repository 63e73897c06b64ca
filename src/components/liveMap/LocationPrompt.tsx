import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRiderLocation } from '../../hooks/useRiderLocation';
import { Notice } from '../common/Notice';

export function LocationPrompt() {
  const { t } = useTranslation();
  const { requestAccess } = useRiderLocation();
  return (
    <View style={styles.prompt}>
      <Notice
        tone="accent"
        icon="navigate"
        message={t('map.locationPrompt')}
        action={{ label: t('map.enableLocation'), onPress: requestAccess }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: spacing.inset, marginTop: spacing.sm },
});
