import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSubmit } from '../../hooks/useSubmit';
import { setServerUrl, useAccount, useServerUrl } from '../../store/account';
import { Button } from '../kit/Button';
import { FormField } from '../kit/FormField';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { VERBATIM } from './fieldProps';
import { serverAddressSchema } from './serverAddress';

const schema = z.object({ address: serverAddressSchema });

export const ServerSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { address: useServerUrl() } });
  const failure = form.formState.errors.root?.message;
  const submit = useSubmit(form, async ({ address }) => {
    await setServerUrl(address);
    onClose();
  });

  return (
    <Sheet title={t('account.server')} onClose={onClose} footer={<Button label={t('common.save')} onPress={submit} />}>
      <FormField
        {...VERBATIM}
        control={form.control}
        name="address"
        label={t('account.server')}
        hint={t('account.serverHint')}
        invalidMessage={t('account.serverInvalid')}
        inputMode="url"
        direction="ltr"
        onSubmitEditing={submit}
      />
      {account && <Notice kind="warning" message={t('account.serverSignsOut')} />}
      {failure && <Notice kind="error" message={failure} />}
    </Sheet>
  );
};
