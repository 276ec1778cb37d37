import { bind, useAppState } from './appStore';
import * as actions from './engine/personalActions';
import { findRecord } from './engine/selectors';

export const usePreference = <Value>(key: string, fallback: Value): Value =>
  useAppState((state) => state.settings.preferences[key] as Value | undefined) ?? fallback;

export const useProjectPreference = <Value>(projectId: string, key: string, fallback: Value): Value =>
  useAppState((state) => findRecord(state, projectId)?.preferences[key] as Value | undefined) ?? fallback;

export const setPreference = bind(actions.setPreference);
export const setProjectPreference = bind(actions.setProjectPreference);
