import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LanguagePicker } from '../components/account/LanguagePicker';
import { PasswordSheet } from '../components/account/PasswordSheet';
import { PlanPanel } from '../components/account/PlanPanel';
import { ServerSheet } from '../components/account/ServerSheet';
import { Button } from '../components/kit/Button';
import { ListRow } from '../components/kit/ListRow';
import { Notice } from '../components/kit/Notice';
import { Panel } from '../components/kit/Panel';
import { Screen } from '../components/kit/Screen';
import { useAccountActions } from '../hooks/useAccountActions';
import { useFreshAccount } from '../hooks/useFreshAccount';
import { useIsExpired, useServerUrl } from '../store/account';
import { space } from '../theme/tokens';

export const AccountScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useFreshAccount()?.user;
  const isExpired = useIsExpired();
  const serverUrl = useServerUrl();
  const { askToSignOut, askToDelete } = useAccountActions();
  const [sheet, setSheet] = useState<'server' | 'password' | null>(null);
  const isSignedIn = user !== undefined && !isExpired;
  const signIn = { label: t('signIn.signIn'), onPress: () => navigation.navigate('SignIn') };

  return (
    <Screen title={t('account.title')} frame="front" onBack={null} isNarrow>
      {user ? (
        <ListRow
          title={user.displayName}
          detail={user.username}
          trailing={<Button isSmall variant="soft" hue="navy" label={t('account.signOut')} onPress={askToSignOut} />}
        />
      ) : (
        <Panel title={t('account.signedOut')} hint={t('account.signedOutHint')}>
          <Button {...signIn} icon="login" />
        </Panel>
      )}
      {isExpired && <Notice kind="warning" message={t('account.expired')} action={signIn} />}
      <PlanPanel />
      <View style={styles.rows}>
        <LanguagePicker />
        <ListRow title={t('account.server')} detail={serverUrl} onPress={() => setSheet('server')} />
        {isSignedIn && <ListRow title={t('account.changePassword')} onPress={() => setSheet('password')} />}
      </View>

      {isSignedIn && <Button label={t('account.deleteAccount')} hue="red" variant="link" onPress={askToDelete} />}
      {sheet === 'server' && <ServerSheet onClose={() => setSheet(null)} />}
      {sheet === 'password' && <PasswordSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({ rows: { gap: space.sm } });
