import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { coverageOf, type Coverage, type RoleCoverage } from '../../../core/rooms/coverage';
import { useMembers } from '../../hooks/useMembers';
import type { ProjectContent } from '../../store/types';
import { listOf } from '../../i18n/listOf';
import { characterHue, space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { EmptyState } from '../kit/EmptyState';
import { Panel } from '../kit/Panel';
import { ProgressBar } from '../kit/ProgressBar';

interface Props {
  content: ProjectContent;
  children: ReactNode;
}

/** A panel is often taller than the screen. */
const PANELS_AT_FIRST = 2;

const RoleProgress = ({
  role: { character, recorded, outdated, missing },
  actors,
}: {
  role: RoleCoverage;
  actors: string;
}) => {
  const { t } = useTranslation();
  const total = recorded + outdated + missing;
  return (
    <View style={styles.role}>
      <View style={styles.row}>
        <AppText variant="label" isUserText hue={characterHue(character.color)} style={styles.name}>
          {character.name}
        </AppText>
        <AppText variant="caption" isUserText style={styles.name}>
          {actors}
        </AppText>
      </View>
      <ProgressBar label={character.name} share={recorded / total} hue="green" />
      <View style={styles.row}>
        <Badge hue="green" label={t('recordings.recordedOf', { recorded, total })} />
        {outdated > 0 && <Badge hue="amber" label={t('recordings.outdated', { number: outdated })} />}
        {missing > 0 && <Badge hue="navy" label={t('recordings.missing', { number: missing })} />}
      </View>
    </View>
  );
};

/** How much is recorded, outdated and missing, by scene and role. */
export const CoverageList = ({ content, children }: Props) => {
  const { t } = useTranslation();
  const { script, takes } = content;
  const members = useMembers(content);
  const coverage = useMemo(() => coverageOf(script, takes), [script, takes]);
  const actorsOf = (id: string): string =>
    listOf(members.flatMap(({ characterIds, displayName }) => (characterIds.includes(id) ? displayName : [])));

  const renderScene = ({ item: { scene, roles } }: { item: Coverage }) => (
    <Panel title={scene?.title ?? t('recordings.wholePlay')} hue="violet">
      {roles.map((role) => (
        <RoleProgress key={role.character.id} role={role} actors={actorsOf(role.character.id)} />
      ))}
    </Panel>
  );

  return (
    <FlatList
      data={coverage}
      keyExtractor={({ scene }) => scene?.id ?? ''}
      renderItem={renderScene}
      initialNumToRender={PANELS_AT_FIRST}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={<EmptyState icon="drama-masks" title={t('recordings.noCoverage')} />}
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: { gap: space.md, paddingBottom: space.lg },
  header: { gap: space.sm },
  role: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
