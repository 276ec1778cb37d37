import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trouble } from '../../hooks/useLinePlayer';
import { hues, radius, space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { IconButton } from '../kit/IconButton';

/** Says why the scene does not sound as it should, until the user has had enough of being told. */
export const SoundNotice = ({ trouble }: { trouble: Trouble | null }) => {
  const { t } = useTranslation();
  const [dismissed, setDismissed] = useState<Trouble[]>([]);
  if (!trouble || dismissed.includes(trouble)) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <AppText role="status" hue="amber" style={styles.message}>
        {t(`rehearsal.${trouble}Trouble`)}
      </AppText>
      <IconButton
        icon="close"
        hue="amber"
        label={t('common.close')}
        onPress={() => setDismissed([...dismissed, trouble])}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingStart: space.md,
    borderRadius: radius.button,
    backgroundColor: hues.amber.soft,
  },
  message: { flex: 1 },
});
