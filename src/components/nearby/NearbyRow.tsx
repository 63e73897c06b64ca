import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LatestActivityState } from '../../hooks/useActivity';
import type { NearbyRoute } from '../../models/catalogue';
import { formatDistance } from '../../utils/format';
import { AppText } from '../common/AppText';
import { ActivityAge } from '../route/ActivityAge';
import { RouteRow } from '../route/RouteRow';

interface NearbyRowProps {
  nearbyRoute: NearbyRoute;
  activity: LatestActivityState;
  isApproximate: boolean;
}

export function NearbyRow({ nearbyRoute, activity, isApproximate }: NearbyRowProps) {
  const { route, direction, distanceM, nearestStop } = nearbyRoute;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RouteRow
      route={route}
      detail={`${t(`common.mode.${route.mode}`)} · ${nearestStop.name}`}
      onPress={() =>
        navigation.navigate('RouteDetail', {
          routeId: route.id,
          directionId: direction.directionId,
        })
      }
      trailing={
        <AppText variant="bodyStrong">{`${isApproximate ? '~' : ''}${formatDistance(distanceM)}`}</AppText>
      }
      status={<ActivityAge routeId={route.id} activity={activity} />}
    />
  );
}
