import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readRoomCode } from '../../core/rooms/roomCode';
import { getProject } from '../store/projects';
import { joinRoom } from '../store/rooms';
import { useSignInFirst } from './useSignInFirst';
import { useSubmit } from './useSubmit';

interface Values {
  code: string;
}

/** A code that came by an invitation link is sent without a tap, through sign-up if need be. */
export const useJoinForm = (invitedCode?: string): { form: UseFormReturn<Values>; submit: () => Promise<void> } => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst('join');
  const form = useForm<Values>({ defaultValues: { code: invitedCode ?? '' } });

  const enter = (projectId: string): void => {
    const project = getProject(projectId);
    const needsRole = project?.role === 'member' && project.myRoleNames.length === 0;
    const inProject = (needsRole ? ['Overview', 'RolePicker'] : ['Overview']).map((name) => ({
      name,
      params: { projectId },
    }));
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs' }, ...inProject] }));
  };

  const send = async ({ code }: Values): Promise<void> => {
    const reading = readRoomCode(code);
    if ('problem' in reading) {
      form.setError('code', { message: t(`join.${reading.problem}`) }, { shouldFocus: true });
    } else if (await signInFirst()) {
      const projectId = await joinRoom(reading.code);
      if (navigation.isFocused()) {
        enter(projectId);
      }
    }
  };
  const submit = useSubmit(form, send, { code_not_found: 'code' });

  const accept = useEffectEvent((code: string) => {
    form.setValue('code', code);
    void submit();
  });
  useEffect(() => {
    if (invitedCode) {
      accept(invitedCode);
    }
  }, [invitedCode]);

  return { form, submit };
};
