import { groupBy } from '../lists';
import type { Pair } from './alignRuns';

interface Tally {
  oldId: string;
  freshId: string;
  count: number;
}

/** Pairs ids one to one, those that share the most lines first. */
export const pairByVotes = (votes: Pair<string>[]): Tally[] => {
  const [oldTaken, freshTaken] = [new Set<string>(), new Set<string>()];
  return [...groupBy(votes, (vote) => vote.join(' ')).values()]
    .map((group) => ({ oldId: group[0][0], freshId: group[0][1], count: group.length }))
    .sort((one, other) => other.count - one.count)
    .filter(({ oldId, freshId }) => {
      const isFree = !oldTaken.has(oldId) && !freshTaken.has(freshId);
      if (isFree) {
        oldTaken.add(oldId);
        freshTaken.add(freshId);
      }
      return isFree;
    });
};
