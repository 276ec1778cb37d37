import { useTranslation } from 'react-i18next';
import type { Script } from '../../../core/script/script';
import { lineCounts } from '../../../core/script/selectors';
import type { Roles } from '../../hooks/useStageRoles';
import { Chip } from '../kit/Chip';

interface Props {
  script: Script;
  roles: Roles;
  /** Shows only this many of the largest roles, without their line counts. */
  limit?: number;
}

export const RoleChips = ({ script, roles, limit }: Props) => {
  const { t } = useTranslation();
  const counts = lineCounts(script);
  const countOf = (id: string): number => counts.get(id) ?? 0;
  const cast = script.characters.filter(
    ({ id, isEveryone }) => roles.ids.includes(id) || (!isEveryone && countOf(id) > 0),
  );
  return (
    <>
      {cast
        .sort((a, b) => countOf(b.id) - countOf(a.id))
        .slice(0, limit)
        .map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            detail={limit ? undefined : t('common.lines', { count: countOf(id) })}
            isSelected={roles.ids.includes(id)}
            onPress={() => roles.toggle(id)}
          />
        ))}
    </>
  );
};
