import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { signInSchema, signUpSchema } from '../../core/contract/accounts';
import { saveUiLanguage, signIn, signUp, useAccount } from '../store/account';
import { useChosenLanguage } from './useLanguage';
import { useSubmit } from './useSubmit';

type Values = z.infer<typeof signUpSchema>;

/** One form serves both, so that what was typed survives a change of mind. */
const returningSchema = signInSchema.extend({ displayName: z.string() });

export const useSignInForm = (
  isNew: boolean,
  onDone: () => void,
): { form: UseFormReturn<Values>; submit: () => Promise<void> } => {
  const language = useChosenLanguage();
  const form = useForm<Values>({
    resolver: zodResolver(isNew ? signUpSchema : returningSchema),
    defaultValues: { username: useAccount()?.user.username ?? '', password: '', displayName: '' },
  });

  const send = async ({ displayName, ...credentials }: Values): Promise<void> => {
    if (isNew) {
      await signUp({ ...credentials, displayName });
      void saveUiLanguage(language);
    } else {
      await signIn(credentials);
    }
    onDone();
  };

  return { form, submit: useSubmit(form, send, { username_taken: 'username', wrong_credentials: 'password' }) };
};
