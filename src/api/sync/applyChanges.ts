import type { ProjectChanges, ServerProject } from '../../../core/contract/projects';
import { mergeScripts } from '../../../core/script/merge';
import { applyPatch, EMPTY_SCRIPT } from '../../../core/script/patch';
import { takeStatus } from '../../../core/script/takeStatus';
import { dequeue, itemsOf, subjectOf, type Change } from '../../store/engine/outbox';
import { byCharacter, byId, withItems } from '../../store/engine/patches';
import { withNotes } from '../../store/engine/personalActions';
import { fieldsOf } from '../../store/engine/projectActions';
import { enqueueRevision, receiveScript, takeBackRevisions } from '../../store/engine/scriptActions';
import type { ProjectRecord, StoredTake } from '../../store/engine/state';
import { forgetTakes, keepAsLocal, ownTakes } from '../../store/engine/takeActions';
import type { Draft, ProjectDraft } from '../../store/engine/transaction';

interface Circumstances {
  isStale: boolean;
  /** The changes are the whole project, from a server that has lost some of it. */
  isRewound: boolean;
}

export const applyProjectFields = (draft: Draft, record: ProjectRecord, project: ServerProject): void => {
  const { role, shared, roomCode, isOwnerPremium, downloadsEndAt } = project;
  const invitationLink = roomCode === record.roomCode ? record.invitationLink : null;
  Object.assign(record, { role, shared, roomCode, invitationLink, isOwnerPremium, downloadsEndAt });
  if (itemsOf(draft, record, 'project').length === 0) {
    Object.assign(record, fieldsOf(project));
  }
  if (project.updatedAt > record.updatedAt) {
    record.updatedAt = project.updatedAt;
  }
};

const applyScript = (project: ProjectDraft, changes: ProjectChanges, { isStale, isRewound }: Circumstances): void => {
  const { draft, record, content } = project;
  const hasUnsent = itemsOf(draft, record, 'revision').length > 0;
  // An unsent revision may have arrived without a reply; merging it with itself could undo later edits.
  if (!isRewound && (changes.project.revision === record.revision || (hasUnsent && !isStale))) {
    return;
  }
  const base = takeBackRevisions(project);
  const theirs = applyPatch(isRewound ? EMPTY_SCRIPT : base, changes.script);
  record.revision = changes.project.revision;
  if (isRewound && record.role === 'owner') {
    enqueueRevision(project, theirs);
  } else if (hasUnsent) {
    const merged = mergeScripts(base, content.script, theirs);
    content.conflicts = [...content.conflicts, ...merged.conflicts];
    receiveScript(project, merged.script);
    enqueueRevision(project, theirs);
  } else {
    receiveScript(project, theirs);
  }
};

const addTakes = (project: ProjectDraft, { recordings }: ProjectChanges): void => {
  const { draft, record, content } = project;
  const deletedIds = new Set(itemsOf(draft, record, 'deleteTake').map(({ takeId }) => takeId));
  const files = new Map(content.takes.map((take) => [take.id, take.file]));
  const arrived = recordings
    .filter(({ id }) => !deletedIds.has(id))
    .map((recording) => ({ ...recording, file: files.get(recording.id) ?? null, isUploaded: true }));
  const arrivedIds = new Set(arrived.map(byId));
  content.takes = withItems(content.takes, arrived, byId);
  dequeue(project, (item) => item.kind === 'upload' && arrivedIds.has(item.takeId));
};

/** My own audio outlives the server's copy, unless it was purged with its line or a newer take replaced it. */
const removeTakes = (project: ProjectDraft, isRemoved: (take: StoredTake) => boolean): void => {
  const { content } = project;
  const own = ownTakes(project);
  const isReplaced = (take: StoredTake): boolean =>
    own.some((other) => other.lineId === take.lineId && other.createdAt > take.createdAt);
  const kept = own.filter(
    (take) => isRemoved(take) && take.file && takeStatus(content.script, take) !== 'detached' && !isReplaced(take),
  );
  forgetTakes(project, content.takes.filter(isRemoved));
  keepAsLocal(project, kept);
};

/** What this device has yet to send wins. Says whether anything of the server's was passed over for it. */
const applyPersonal = ({ draft, record, content }: ProjectDraft, changes: ProjectChanges): boolean => {
  const unsent = new Map(itemsOf(draft, record, 'roles', 'voice', 'note').map((item) => [subjectOf(item), item]));
  let hasPassedOver = false;
  const isFree = (change: Change): boolean => {
    const item = unsent.get(subjectOf(change));
    hasPassedOver ||= item !== undefined && !item.isRefused;
    return !item;
  };
  const me = changes.members?.find(({ userId }) => userId === record.userId);
  if (me && isFree({ kind: 'roles', characterIds: me.characterIds })) {
    content.myCharacterIds = me.characterIds;
  }
  content.voices = withItems(
    content.voices,
    changes.voices.filter((voice) => isFree({ kind: 'voice', voice })),
    byCharacter,
  );
  content.notes = withNotes(
    content.notes,
    changes.notes.filter((note) => isFree({ kind: 'note', note })),
  );
  return hasPassedOver;
};

export const applyChanges = (project: ProjectDraft, changes: ProjectChanges, circumstances: Circumstances): void => {
  const { draft, record, content } = project;
  applyProjectFields(draft, record, changes.project);
  applyScript(project, changes, circumstances);
  content.members = changes.members ?? content.members;
  content.removedMembers = changes.removedMembers ?? content.removedMembers;
  addTakes(project, changes);
  const listedIds = new Set(changes.recordings.map(byId));
  const removedIds = new Set(changes.removedRecordingIds);
  removeTakes(
    project,
    (take) => removedIds.has(take.id) || (circumstances.isRewound && take.isUploaded && !listedIds.has(take.id)),
  );
  // What was passed over may be newer than my own change, so it is asked for again.
  const hasPassedOver = applyPersonal(project, changes);
  record.cursor = hasPassedOver ? Math.min(record.cursor ?? 0, changes.project.cursor) : changes.project.cursor;
};
