import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useContributions } from '../../hooks/useContributions';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useNow } from '../../hooks/useNow';
import { ActionRow } from '../common/ActionRow';
import { Card, Divider, SectionTitle } from '../common/Card';
import { ContributionRow } from './ContributionRow';
import { ContributionsStatus } from './ContributionsStatus';

const RECENT_ROW_COUNT = 3;

export function RecentContributions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contributions = useContributions();
  const nowMs = useNow(60_000, useIsScreenVisible());
  const { items } = contributions;

  return (
    <>
      <SectionTitle title={t('profile.history.title')} />
      <Card>
        {items.length === 0 && <ContributionsStatus contributions={contributions} />}
        {items.slice(0, RECENT_ROW_COUNT).map((contribution, index) => (
          <Fragment key={contribution.id}>
            {index > 0 && <Divider />}
            <ContributionRow contribution={contribution} nowMs={nowMs} />
          </Fragment>
        ))}
        {items.length > RECENT_ROW_COUNT && (
          <>
            <Divider />
            <ActionRow
              icon="time-outline"
              label={t('profile.history.seeAll')}
              onPress={() => navigation.navigate('ContributionHistory')}
            />
          </>
        )}
      </Card>
    </>
  );
}
