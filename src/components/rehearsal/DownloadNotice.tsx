import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canDownloadTakes } from '../../../core/plans/gates';
import { takesToDownload, type Shortlist } from '../../../core/rehearsal/chooseTake';
import type { Line } from '../../../core/script/script';
import { useNow } from '../../hooks/useNow';
import { downloadTakes } from '../../store/takes';
import type { Project, Take } from '../../store/types';
import { hues, radius, space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';

interface Props {
  project: Project;
  shortlist: Shortlist<Take>;
  /** Those of the scene. */
  lines: Line[];
}

const Missing = ({ project, shortlist, lines }: Props) => {
  const { t } = useTranslation();
  const canDownload = canDownloadTakes(project, useNow());
  const ids = takesToDownload(shortlist, lines).map(({ id }) => id);
  if (ids.length === 0 || !canDownload) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <AppText hue="berry" style={styles.message}>
        {t('rehearsal.notDownloaded', { count: ids.length })}
      </AppText>
      <Button
        isSmall
        hue="berry"
        icon="download"
        label={t('rehearsal.download')}
        onPress={() => downloadTakes(project.id, ids)}
      />
    </View>
  );
};

export const DownloadNotice = memo(Missing);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: hues.berry.soft,
  },
  message: { flexGrow: 1, flexBasis: '45%' },
});
