import { useTranslation } from 'react-i18next';

import { setLanguagePreference, usePreferencesStore } from '../../stores/preferencesStore';
import { SectionTitle } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

const LANGUAGE_PREFERENCES = ['system', 'es', 'en'] as const;

export function LanguageControl() {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => state.language);
  return (
    <>
      <SectionTitle title={t('profile.language.label')} />
      <SegmentedControl
        label={t('profile.language.label')}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: t(`profile.language.${value}`),
        }))}
        value={language}
        onChange={setLanguagePreference}
      />
    </>
  );
}
