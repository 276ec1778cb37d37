import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Script } from '../../../core/script/script';
import type { Roles } from '../../hooks/useStageRoles';
import { space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Chip, ChipRow } from '../kit/Chip';
import { RoleChips } from './RoleChips';
import type { SheetName } from './StageHeader';

interface Props {
  script: Script;
  roles: Roles;
  onOpen: (sheet: SheetName) => void;
}

const OFFERED_ROLES = 4;

/** Asks for a role without holding up the first line. */
const Offer = ({ script, roles, onOpen }: Props) => {
  const { t } = useTranslation();
  return (
    <View style={styles.offer}>
      <AppText variant="label" hue="navy" isCentered>
        {t('rehearsal.whoAreYou')}
      </AppText>
      <ChipRow>
        <RoleChips script={script} roles={roles} limit={OFFERED_ROLES} />
        {script.characters.length > OFFERED_ROLES && (
          <Chip hue="navy" label={t('rehearsal.allRoles')} onPress={() => onOpen('roles')} />
        )}
        <Chip hue="navy" icon="headphones" label={t('rehearsal.justListen')} onPress={roles.listen} />
      </ChipRow>
    </View>
  );
};

export const RoleOffer = memo(Offer);

const styles = StyleSheet.create({ offer: { gap: space.xs } });
