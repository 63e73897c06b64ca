import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUserFavourites } from '../../hooks/useFavourites';
import type { FavouritesSync } from '../../hooks/useFavouritesSync';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUser } from '../../hooks/useUser';
import { EmptyState, LoadingState } from '../common/EmptyState';

/** Says why no route is listed. It calls the list empty only once the server has confirmed that. */
export function NoFavourites({ hasFailed, sync }: FavouritesSync) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useUser() === null;
  const { hasSynced } = useUserFavourites();
  const isOffline = useIsOffline();

  if (isGuest) {
    return (
      <EmptyState
        icon="star"
        title={t('favourites.guestTitle')}
        message={t('favourites.guestMessage')}
        action={{ label: t('favourites.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (hasSynced) {
    return (
      <EmptyState
        icon="star-outline"
        title={t('favourites.emptyTitle')}
        message={t('favourites.emptyMessage')}
        action={{
          label: t('nearby.searchRoute'),
          onPress: () => navigation.navigate('RouteSearch'),
        }}
      />
    );
  }
  if (!hasFailed && !isOffline) return <LoadingState />;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      title={t('favourites.loadFailedTitle')}
      message={t(isOffline ? 'favourites.offlineMessage' : 'favourites.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: sync }}
    />
  );
}
