import { addLine, editLine, moveLine, placeAfter } from '../../../../core/script/lineEdits';
import { cutLines, restorePassage } from '../../../../core/script/passages';
import type { Script } from '../../../../core/script/script';
import { takeStatus } from '../../../../core/script/takeStatus';
import { signOut } from '../../engine/accountActions';
import { saveNote, setMyRoles, setVoice } from '../../engine/personalActions';
import { joinRoom, leaveRoom, readmitMember, removeMember } from '../../engine/roomActions';
import { chooseConflict, commitWorkingCopy, editWorkingCopy } from '../../engine/scriptActions';
import { deleteTake, purgeDetached, setSharesTakes } from '../../engine/takeActions';
import type { Take } from '../../types';
import type { TestDevice } from '../testDevice';
import { hasRoom, peopleOf, type Person, type World } from './world';

/** A move enters the ledger only once the store has said that it is saved. */
type Move = (world: World, device: TestDevice, person: Person) => Promise<unknown>;

export const wordsIn = (value: unknown): string[] => JSON.stringify(value ?? null).match(/word-w\d+\./g) ?? [];

const firstIdOf = ({ id }: Take): string => id.split('_')[0];

const giveUp = (world: World, takes: Take[]): void =>
  peopleOf(world).forEach((person) => takes.forEach((take) => person.takes.delete(firstIdOf(take))));

const someEdit = ({ dice }: World, script: Script, word: string): Script => {
  const [line, other] = [dice.pick(script.lines), dice.pick(script.lines)];
  const reword = (): Script => editLine(script, line.id, { ...line, text: `${line.text} ${word}` });
  return dice.pick([
    reword,
    reword,
    reword,
    () => addLine(script, dice.newId(), { ...line, text: word }, placeAfter(other)),
    () => moveLine(script, line.id, placeAfter(other)),
    () => (script.lines.length > 4 ? cutLines(script, [line], dice.newId()) : reword()),
    () => (script.passages.length > 0 ? restorePassage(script, dice.pick(script.passages).id) : reword()),
  ])();
};

const edit: Move = async (world, device) => {
  const word = `word-${world.dice.newId()}.`;
  await editWorkingCopy(device.store, world.id, (script) => someEdit(world, script, word));
  if (wordsIn((await device.content(world.id)).workingCopy).includes(word)) {
    world.savedWords.add(word);
  }
  if (world.dice.below(4) > 0) {
    await commitWorkingCopy(device.store, world.id);
    world.saveCount += 1;
  }
};

const pickSide: Move = async (world, device) => {
  const { conflicts, script, workingCopy } = await device.content(world.id);
  const [conflict] = conflicts;
  if (conflict) {
    const side = world.dice.pick(['mine', 'theirs'] as const);
    await chooseConflict(device.store, world.id, conflict, side);
    world.saveCount += 1;
    const present = [...script.lines, ...(workingCopy?.lines ?? [])].filter(({ id }) => id === conflict.id);
    const turnedDown = wordsIn([conflict, present]).filter((word) => !wordsIn(conflict[side]).includes(word));
    turnedDown.forEach((word) => world.savedWords.delete(word));
  }
};

const purge: Move = async (world, device) => {
  const { script, takes } = await device.content(world.id);
  await purgeDetached(device.store, world.id);
  giveUp(
    world,
    takes.filter((take) => takeStatus(script, take) === 'detached'),
  );
};

const record: Move = async (world, device, person) => {
  const { script, takes } = await device.content(world.id);
  const lineId = world.dice.pick(script.lines).id;
  const isOfLine = (take: Take): boolean => take.isMine && take.lineId === lineId;
  const label = world.dice.newId();
  await device.record(world.id, lineId, label);
  giveUp(world, takes.filter(isOfLine));
  (await device.content(world.id)).takes.filter(isOfLine).forEach((take) => person.takes.set(firstIdOf(take), label));
};

const discardTake: Move = async (world, device) => {
  const take = (await device.content(world.id)).takes.find(({ isMine }) => isMine);
  if (take) {
    await deleteTake(device.store, world.id, take.id);
    giveUp(world, [take]);
  }
};

const writeNote: Move = async ({ id, dice }, device, person) => {
  const noteId = dice.newId();
  await saveNote(device.store, id, { id: noteId, lineId: 'line-0', text: noteId });
  person.noteIds.push(noteId);
};

const join: Move = async ({ id, code }, device) => {
  await joinRoom(device.store, code);
  await setSharesTakes(device.store, id, true);
};

const switchAccount: Move = async (_, device, { username }) => {
  await signOut(device.store);
  await device.signIn(username);
};

const times = (count: number, move: Move): Move[] => Array<Move>(count).fill(move);

const ANYONE: Move[] = [
  ...times(6, record),
  discardTake,
  writeNote,
  ...times(2, ({ id, dice }, { store }) => setSharesTakes(store, id, dice.below(3) > 0)),
  ({ id, dice }, { store }) => setMyRoles(store, id, [dice.pick(['ada', 'ben'])]),
  ({ id, dice }, { store }) => setVoice(store, id, { characterId: 'ada', voiceId: dice.newId(), pitch: 1, rate: 1 }),
  ...times(2, (_, device) => device.sync()),
  ...times(2, (_, device) => device.start()),
  ...times(2, async (_, { clock }) => clock.advance(2000)),
  ...times(2, async ({ dice }, { network }) => network.setOnline(dice.below(2) === 0)),
  async ({ dice }, device) => device.failWrite(dice.below(4)),
  switchAccount,
];

const OWNER: Move[] = [
  ...ANYONE,
  ...times(18, edit),
  ...times(2, pickSide),
  purge,
  async ({ id, dice, members }, { store }) => {
    const { userId } = dice.pick(members);
    await removeMember(store, id, userId).finally(() => readmitMember(store, id, userId));
  },
];

const MEMBER: Move[] = [...ANYONE, join, ({ id }, { store }) => leaveRoom(store, id)];

export const chooseMove = (world: World, device: TestDevice, person: Person): Move => {
  const move = world.dice.pick(person === world.owner ? OWNER : MEMBER);
  if (hasRoom(world, device)) {
    return move;
  }
  device.network.setOnline(true);
  return device.store.connection ? join : switchAccount;
};
