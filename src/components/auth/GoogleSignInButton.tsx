import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import { useGoogleSignIn } from '../../hooks/useGoogleSignIn';
import { createStylesHook } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Renders nothing on a platform without a Google client ID. */
export function GoogleSignInButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { googleSignIn } = useAdapters();
  const { signIn, isSigningIn, failure } = useGoogleSignIn();
  if (!googleSignIn.isConfigured) return null;
  return (
    <>
      <Button
        variant="neutral"
        icon="logo-google"
        label={t('google.signIn')}
        isLoading={isSigningIn}
        onPress={signIn}
        style={styles.button}
      />
      {failure && (
        <Notice
          tone="danger"
          message={failure === 'other' ? t('google.failed') : t(`auth.failure.${failure}`)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
