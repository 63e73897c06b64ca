import { useTranslation } from 'react-i18next';

import { useRefreshActivity, type ActivityStatus } from '../../hooks/useActivity';
import { Notice } from '../common/Notice';

/** Shown when the server refuses a poll. An unreachable server has the offline banner instead. */
export function ActivityErrorNotice({ status }: { status: ActivityStatus }) {
  const { t } = useTranslation();
  const refreshActivity = useRefreshActivity();
  if (status !== 'error') return null;
  return (
    <Notice
      message={t('map.pollFailed')}
      action={{ label: t('common.retry'), onPress: refreshActivity }}
    />
  );
}
