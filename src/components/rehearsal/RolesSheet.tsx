import { useTranslation } from 'react-i18next';
import type { Script } from '../../../core/script/script';
import type { Roles } from '../../hooks/useStageRoles';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Chip, ChipRow } from '../kit/Chip';
import { Sheet } from '../kit/Sheet';
import { RoleChips } from './RoleChips';

interface Props {
  script: Script;
  roles: Roles;
  onClose: () => void;
}

export const RolesSheet = ({ script, roles, onClose }: Props) => {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('rehearsal.roles')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText variant="hint" isCentered>
        {t('rehearsal.rolesHint')}
      </AppText>
      <ChipRow>
        <Chip
          icon="headphones"
          label={t('rehearsal.justListen')}
          isSelected={roles.ids.length === 0}
          onPress={roles.listen}
        />
        <RoleChips script={script} roles={roles} />
      </ChipRow>
    </Sheet>
  );
};
