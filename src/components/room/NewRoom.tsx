import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { problemMessage } from '../../i18n/problemMessage';
import { shareProject } from '../../store/rooms';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { Loading } from '../kit/Loading';
import { Screen } from '../kit/Screen';

/** Asks the server for a room, and stays up until the project has one. */
export const NewRoom = ({ projectId }: { projectId: string }) => {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string | null>(null);
  const signInFirst = useSignInFirst('expired');

  const open = async (): Promise<void> => {
    await signInFirst();
    await shareProject(projectId).catch((error: unknown) => setFailure(problemMessage(error)));
  };
  const openUnasked = useEffectEvent(open);
  useEffect(() => void openUnasked(), []);

  return (
    <Screen title={t('room.shareTitle')} isNarrow>
      {failure ? (
        <EmptyState icon="cloud-off-outline" title={t('room.notOpened')} message={failure}>
          <Button icon="refresh" label={t('common.retry')} onPress={open} />
        </EmptyState>
      ) : (
        <Loading message={t('room.opening')} />
      )}
    </Screen>
  );
};
