import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavouriteActions, useUserFavourites } from '../../hooks/useFavourites';
import { IconButton } from '../common/IconButton';

interface FavouriteButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'hexColor'
> {
  routeId: string;
}

export function FavouriteButton({ routeId, variant, hexColor }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const { addFavourite, removeFavourite } = useFavouriteActions();
  const isFavourite = useUserFavourites().savedRoutes.some((saved) => saved.routeId === routeId);
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      variant={variant ?? (isFavourite ? 'tinted' : 'neutral')}
      hexColor={hexColor}
      onPress={() => (isFavourite ? removeFavourite(routeId) : addFavourite(routeId))}
    />
  );
}
