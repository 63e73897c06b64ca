import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { formatMonth } from '../../utils/formatDate';
import { AppText } from '../common/AppText';

export function CatalogueSourceNote() {
  const { t, i18n } = useTranslation();
  const { name, date, isSample } = useCatalogue().network.source;
  const source = date === null ? name : `${name} · ${formatMonth(i18n.language, date)}`;
  return (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {isSample ? t('common.sampleData') : t('routeDetail.source', { source })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md, textAlign: 'center' },
});
