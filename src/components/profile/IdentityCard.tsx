import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useIsPremium } from '../../hooks/useIsPremium';
import { createStylesHook } from '../../hooks/useTheme';
import type { User } from '../../models/api';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { PremiumBadge } from '../premium/PremiumBadge';
import { LevelProgress } from './LevelProgress';

export function IdentityCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const [initial] = user.displayName;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="heading" color="onButton" maxFontSizeMultiplier={1}>
            {initial.toUpperCase()}
          </AppText>
        </View>
        <View style={styles.name}>
          <AppText variant="heading">{user.displayName}</AppText>
          {isPremium && <PremiumBadge />}
          {!isPremium && user.email !== null && (
            <AppText variant="detail" color="textSecondary" numberOfLines={1} style={styles.email}>
              {user.email}
            </AppText>
          )}
        </View>
        <IconButton
          icon="create-outline"
          label={t('profile.name.title')}
          onPress={() => navigation.navigate('EditName')}
        />
      </View>
      <LevelProgress user={user} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.inset },
  avatar: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.button,
  },
  name: { flex: 1, alignItems: 'flex-start', gap: 2 },
  email: { alignSelf: 'stretch' },
}));
