import { useTranslation } from 'react-i18next';

import type { LatestActivityState } from '../../hooks/useActivity';
import { formatAge } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';

interface ActivityAgeProps {
  routeId: string;
  activity: LatestActivityState;
}

/** The age of a route's latest report. It says "No reports" only when the server has said so. */
export function ActivityAge({ routeId, activity }: ActivityAgeProps) {
  const { t } = useTranslation();
  const ageSeconds = activity.ageSecondsByRouteId.get(routeId);
  if (ageSeconds !== undefined)
    return <Pill tone="live" icon="radio" label={formatAge(t, ageSeconds)} />;
  if (activity.status !== 'ready') return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {t('common.noReports')}
    </AppText>
  );
}
