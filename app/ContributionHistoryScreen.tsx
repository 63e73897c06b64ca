import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardRow } from '../src/components/common/CardRow';
import { StackScreen } from '../src/components/layout/StackScreen';
import { ContributionRow } from '../src/components/profile/ContributionRow';
import { ContributionsStatus } from '../src/components/profile/ContributionsStatus';
import { spacing } from '../src/constants/theme';
import { useContributions } from '../src/hooks/useContributions';
import { useNow } from '../src/hooks/useNow';

export function ContributionHistoryScreen() {
  const { t } = useTranslation();
  const contributions = useContributions();
  const { items } = contributions;
  const nowMs = useNow(60_000);

  return (
    <StackScreen title={t('profile.history.title')} isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={(contribution) => contribution.id}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
            <ContributionRow contribution={item} nowMs={nowMs} />
          </CardRow>
        )}
        contentContainerStyle={styles.list}
        ListFooterComponent={<ContributionsStatus contributions={contributions} />}
        onEndReached={contributions.loadMore}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.md },
});
