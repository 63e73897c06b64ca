import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../src/components/common/Button';
import { TextField } from '../src/components/common/TextField';
import { StackScreen } from '../src/components/layout/StackScreen';
import { RULES } from '../src/constants/rules.generated';
import { useServices } from '../src/hooks/useServices';
import { useUser } from '../src/hooks/useUser';
import { displayNameSchema } from '../src/models/forms';
import { getErrorCode } from '../src/services/api/errors';
import { updateSessionUser } from '../src/stores/sessionStore';
import { showToast } from '../src/stores/toastStore';

const nameFormSchema = z.object({ displayName: displayNameSchema });

export function EditNameScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: useUser()?.displayName ?? '' },
  });
  const update = useMutation({ mutationFn: api.updateDisplayName, onSuccess: updateSessionUser });

  const save = handleSubmit(({ displayName }) =>
    update.mutate(displayName, {
      onSuccess: () => {
        showToast({ tone: 'success', message: t('profile.name.saved') });
        navigation.goBack();
      },
      onError: (error) => {
        if (getErrorCode(error) === 'validation_error') setError('displayName', { type: 'server' });
        else showToast({ tone: 'error', message: t('common.sendFailed') });
      },
    }),
  );
  const limits = { min: RULES.displayNameMinLength, max: RULES.displayNameMaxLength };

  return (
    <StackScreen
      title={t('profile.name.title')}
      footer={<Button label={t('profile.name.save')} isLoading={update.isPending} onPress={save} />}
    >
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            label={t('profile.name.label')}
            hint={t('profile.name.hint')}
            error={fieldState.invalid ? t('profile.name.invalid', limits) : undefined}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => save()}
            autoFocus
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="done"
          />
        )}
      />
    </StackScreen>
  );
}
