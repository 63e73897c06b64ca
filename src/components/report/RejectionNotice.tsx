import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RULES } from '../../constants/rules.generated';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';
import type { ReportRejection } from '../../hooks/useSendReport';
import type { RouteDirection } from '../../models/api';
import { formatDuration } from '../../utils/format';
import { Notice } from '../common/Notice';

interface RejectionNoticeProps {
  rejection: ReportRejection;
  oppositeDirection: RouteDirection | undefined;
  onSendOpposite: (direction: RouteDirection) => void;
  onWaitEnd: () => void;
}

function WaitNotice({ retryAtMs, onWaitEnd }: { retryAtMs: number; onWaitEnd: () => void }) {
  const { t } = useTranslation();
  const remainingSeconds = Math.ceil((retryAtMs - useNow(500)) / 1000);
  useEffect(() => {
    if (remainingSeconds <= 0) onWaitEnd();
  }, [onWaitEnd, remainingSeconds]);
  return (
    <Notice
      icon="time"
      message={t('report.rateLimited', { time: formatDuration(remainingSeconds) })}
    />
  );
}

export function RejectionNotice({
  rejection,
  oppositeDirection,
  onSendOpposite,
  onWaitEnd,
}: RejectionNoticeProps) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const openSettings = { label: t('common.openSettings'), onPress: location.openSettings };

  switch (rejection.reason) {
    case 'rate_limited':
      return <WaitNotice retryAtMs={rejection.retryAtMs} onWaitEnd={onWaitEnd} />;
    case 'off_route':
      return (
        <Notice
          icon="walk"
          message={t('report.offRoute', { distance: RULES.reportMaxDistanceM })}
        />
      );
    case 'wrong_direction':
      return (
        <Notice
          icon="swap-horizontal"
          message={t('report.wrongDirection')}
          action={
            oppositeDirection && {
              label: t('report.sendOpposite', { headsign: oppositeDirection.headsign }),
              onPress: () => onSendOpposite(oppositeDirection),
            }
          }
        />
      );
    case 'denied':
      return <Notice icon="location" message={t('report.locationDenied')} action={openSettings} />;
    case 'imprecise':
      return <Notice icon="locate" message={t('report.locationImprecise')} action={openSettings} />;
    case 'unavailable':
      return <Notice icon="locate" message={t('report.locationUnavailable')} />;
  }
}
