import { register } from 'tsx/esm/api';

// A child process doesn't inherit its parent's TypeScript loader.
register({ tsconfig: false });

await import('./readerMain.ts');
