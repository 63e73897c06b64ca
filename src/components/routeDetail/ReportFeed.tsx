import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REPORT_ICONS } from '../../constants/icons';
import { radii, spacing } from '../../constants/theme';
import type { RouteActivityState } from '../../hooks/useActivity';
import { useCatalogue } from '../../hooks/useCatalogue';
import { createStylesHook } from '../../hooks/useTheme';
import type { FeedReport, Route } from '../../models/api';
import { getAgeSeconds, isFaded } from '../../services/activity/age';
import { findClosestStopIndex } from '../../services/arrivals/stopIndexes';
import { formatAge } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Divider, SectionTitle } from '../common/Card';
import { cardRowLayout } from '../common/CardRow';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { ActivityErrorNotice } from '../route/ActivityErrorNotice';

const COLLAPSED_REPORT_COUNT = 1;

interface ReportRowProps {
  route: Route;
  report: FeedReport;
  serverNowMs: number;
}

function ReportRow({ route, report, serverNowMs }: ReportRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const catalogue = useCatalogue();
  const ageSeconds = getAgeSeconds(report.createdAt, serverNowMs);
  const direction = route.directions.find(({ directionId }) => directionId === report.directionId);
  const details = [
    direction &&
      catalogue.getDirectionStops(direction)[
        findClosestStopIndex(direction.stopDistancesM, report.distanceAlongM)
      ].name,
    direction && t('common.towards', { headsign: direction.headsign }),
    report.crowding && t(`common.crowding.${report.crowding}`),
  ];
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon name={REPORT_ICONS[report.type]} size={18} color="accent" />
      </View>
      <View style={styles.text}>
        <View style={styles.headline}>
          <AppText variant="bodyStrong" style={styles.type}>
            {t(`map.explanationTitle.${report.type}`)}
          </AppText>
          <Pill
            tone={isFaded(ageSeconds) ? 'neutral' : 'live'}
            icon="radio"
            label={formatAge(t, ageSeconds)}
          />
        </View>
        <AppText variant="detail" color="textSecondary" style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

/** The anonymous reports of both directions, newest first. */
export function ReportFeed({ route, activity }: { route: Route; activity: RouteActivityState }) {
  const { status, reports, serverNowMs } = activity;
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = reports.length - COLLAPSED_REPORT_COUNT;
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);

  return (
    <>
      <View style={styles.titleRow}>
        <SectionTitle title={t('routeDetail.feed.title')} />
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            size="small"
            label={
              isExpanded
                ? t('common.collapsePanel')
                : t('routeDetail.feed.showMore', { count: hiddenCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expander}
          />
        )}
      </View>
      {status === 'offline' && <Notice icon="cloud-offline" message={t('common.offline')} />}
      <ActivityErrorNotice status={status} />
      {reports.length === 0 && (status === 'loading' || status === 'ready') && (
        <Card style={styles.row}>
          <Icon name="radio-outline" color="textSecondary" />
          <AppText variant="detail" color="textSecondary" style={styles.text}>
            {t(status === 'loading' ? 'map.loading' : 'map.empty')}
          </AppText>
        </Card>
      )}
      {reports.length > 0 && (
        <Card>
          {visibleReports.map((report, index) => (
            <View key={index}>
              {index > 0 && <Divider />}
              <ReportRow route={route} report={report} serverNowMs={serverNowMs} />
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // The touch target overlaps the gaps around the title, so that the row keeps its height.
  expander: { marginTop: -spacing.xs, marginBottom: -spacing.inset, paddingHorizontal: spacing.xs },
  row: cardRowLayout,
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  type: { fontSize: 15, lineHeight: 20 },
  details: { fontSize: 13, lineHeight: 18 },
}));
