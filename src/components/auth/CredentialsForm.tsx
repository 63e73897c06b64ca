import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ComponentProps } from 'react';

import { RULES } from '../../constants/rules.generated';
import { useServices } from '../../hooks/useServices';
import { useStartSession } from '../../hooks/useSignIn';
import { registrationSchema, signInSchema, type CredentialFields } from '../../models/forms';
import { getErrorCode, NetworkError } from '../../services/api/errors';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';

const EXPLAINED_ERROR_CODES = [
  'invalid_credentials',
  'account_disabled',
  'email_taken',
  'too_many_requests',
  'validation_error',
] as const;

type FailureReason = (typeof EXPLAINED_ERROR_CODES)[number] | 'offline' | 'unknown';

function getFailureReason(error: unknown): FailureReason {
  if (error instanceof NetworkError) return 'offline';
  return EXPLAINED_ERROR_CODES.find((code) => code === getErrorCode(error)) ?? 'unknown';
}

interface FieldProps extends ComponentProps<typeof TextField> {
  control: Control<CredentialFields>;
  name: keyof CredentialFields;
  invalidMessage: string;
}

function Field({ control, name, invalidMessage, ...fieldProps }: FieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
      {...fieldProps}
    />
  );
}

/** Signs in or registers by e-mail. The typed text survives a change of `isRegistering`. */
export function CredentialsForm({ isRegistering }: { isRegistering: boolean }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const startSession = useStartSession();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [failure, setFailure] = useState<{ reason: FailureReason; isRegistering: boolean } | null>(
    null,
  );
  const { control, formState, handleSubmit, setFocus } = useForm<CredentialFields>({
    resolver: zodResolver(isRegistering ? registrationSchema : signInSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });

  const submitForm = handleSubmit(async ({ displayName, ...credentials }) => {
    setFailure(null);
    try {
      await startSession(
        await (isRegistering
          ? api.register({ ...credentials, displayName })
          : api.logIn(credentials)),
      );
    } catch (error) {
      setFailure({ reason: getFailureReason(error), isRegistering });
    }
  });

  const passwordRule = t('auth.passwordRule', { min: RULES.passwordMinLength });
  return (
    <>
      {isRegistering && (
        <Field
          control={control}
          name="displayName"
          label={t('auth.displayName')}
          hint={t('auth.displayNameHint')}
          invalidMessage={t('auth.displayNameRule', {
            min: RULES.displayNameMinLength,
            max: RULES.displayNameMaxLength,
          })}
          autoComplete="nickname"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <Field
        control={control}
        name="email"
        label={t('auth.email')}
        invalidMessage={t('auth.emailRule')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <Field
        control={control}
        name="password"
        label={t('auth.password')}
        hint={isRegistering ? passwordRule : undefined}
        invalidMessage={isRegistering ? passwordRule : t('auth.passwordMissing')}
        maxLength={RULES.passwordMaxLength}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isRegistering ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
        accessory={
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {failure?.isRegistering === isRegistering && (
        <Notice tone="danger" message={t(`auth.failure.${failure.reason}`)} />
      )}
      <Button
        label={t(isRegistering ? 'auth.register' : 'auth.signIn')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
