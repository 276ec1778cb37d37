import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme/tokens';
import { AppText } from './AppText';

export const Loading = ({ message }: { message?: string }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colors.curtain} aria-label={message ?? t('common.loading')} />
      {message ? (
        <AppText variant="hint" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
