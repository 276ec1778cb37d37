import { zodResolver } from '@hookform/resolvers/zod';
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

type Values = z.infer<typeof changePasswordSchema>;

export const PasswordSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  const form = useForm<Values>({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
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
      footer={<Button label={t('common.save')} onPress={submit} />}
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
        onSubmitEditing={submit}
      />
      {failure && <Notice kind="error" message={failure} />}
    </Sheet>
  );
};
