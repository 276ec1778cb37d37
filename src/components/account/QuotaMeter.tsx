import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quota } from '../../../core/contract/accounts';
import { space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { ProgressBar } from '../kit/ProgressBar';

const NEARLY_SPENT = 0.9;

export const QuotaMeter = ({ quota: { used, limit, resetsAt } }: { quota: Quota }) => {
  const { t } = useTranslation();
  const share = used / limit;
  return (
    <View style={styles.meter}>
      <View style={styles.row}>
        <AppText variant="hint" style={styles.name}>
          {t('account.quota')}
        </AppText>
        <AppText variant="label">{t('account.quotaFigures', { used, limit })}</AppText>
      </View>
      <ProgressBar label={t('account.quota')} share={share} hue={share < NEARLY_SPENT ? 'blue' : 'amber'} />
      <AppText variant="caption">
        {resetsAt ? t('account.quotaResets', { date: new Date(resetsAt) }) : t('account.quotaOnce')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  meter: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  name: { flexShrink: 1 },
});
