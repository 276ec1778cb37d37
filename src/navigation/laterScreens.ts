import { lazy, type ComponentType } from 'react';
import type { StackParams } from './routes';

type LaterName = Exclude<keyof StackParams, 'Tabs'> | 'Account';
type Screens = Record<`${LaterName}Screen`, ComponentType>;

let screens: Screens | undefined;

export const loadScreens = async (): Promise<Screens> => {
  screens = (await import('./screens')) as unknown as Screens;
  return screens;
};

const components = new Map<LaterName, ComponentType>();

/** The screen itself once it has loaded, since a lazy component would flash its fallback even then. */
export const laterScreen = (name: LaterName): ComponentType => {
  const component =
    components.get(name) ??
    screens?.[`${name}Screen`] ??
    lazy(async () => ({ default: (await loadScreens())[`${name}Screen`] }));
  components.set(name, component);
  return component;
};
