import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { changePasswordSchema } from '../../../core/contract/accounts';
import { useSubmit } from '../../hooks/useSubmit';
import { changePassword } from '../../store/account';
import { Button } from '../kit/Button';
import { FormField } from '../kit/FormField';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { showToast } from '../kit/toast';
import { CURRENT_PASSWORD, NEW_PASSWORD } from './fieldProps';
import { ShowPasswordButton } from './ShowPasswordButton';

type Values = z.infer<typeof changePasswordSchema>;

export const PasswordSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  const form = useForm<Values>({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const [isShown, setIsShown] = useState(false);
  const failure = form.formState.errors.root?.message;

  const send = async (values: Values): Promise<void> => {
    await changePassword(values);
    onClose();
    showToast(t('account.passwordChanged'));
  };
  const submit = useSubmit(form, send, { wrong_password: 'currentPassword' });

  return (
    <Sheet
      title={t('account.changePassword')}
      onClose={onClose}
      footer={<Button label={t('common.save')} isWorking={form.formState.isSubmitting} onPress={submit} />}
    >
      <FormField
        {...CURRENT_PASSWORD}
        control={form.control}
        name="currentPassword"
        label={t('account.currentPassword')}
        invalidMessage={t('signIn.passwordMissing')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...NEW_PASSWORD}
        control={form.control}
        name="password"
        label={t('account.newPassword')}
        hint={t('signIn.passwordHint')}
        invalidMessage={t('signIn.passwordInvalid')}
        secureTextEntry={!isShown}
        onSubmitEditing={submit}
      />
      <ShowPasswordButton isShown={isShown} onChange={setIsShown} />
      {failure && <Notice kind="error" message={failure} />}
    </Sheet>
  );
};
