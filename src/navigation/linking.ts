import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from './routes';

/** An invitation is the only address into the app; everywhere else a reload opens the projects, as a launch does. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: { initialRouteName: 'Tabs', screens: { Join: 'join/:code' } },
  getStateFromPath: (path, config) => getStateFromPath(path, config) ?? { routes: [{ name: 'Tabs' }] },
  getPathFromState: ({ routes }) => {
    // The address holds an invitation until it is used, so that it outlives a reload during sign-up.
    const params = routes.find((route) => route.name === 'Join')?.params as StackParams['Join'];
    return params?.code ? `/join/${encodeURIComponent(params.code)}` : '/';
  },
};
