import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import { TextLink } from '../common/TextLink';

export function PrivacyLink() {
  const { t, i18n } = useTranslation();
  const { apiUrl } = useAdapters().network;
  const url = `${apiUrl.replace(/\/$/, '')}/privacy?lang=${i18n.language}`;
  return <TextLink label={t('deletion.privacyNotice')} url={url} />;
}
