import type { ZodType } from 'zod';
import { accountRoutes } from './accounts';
import { extractionRoutes } from './extraction';
import { projectRoutes } from './projects';
import { recordingRoutes } from './recordings';
import { roomRoutes } from './rooms';
import { serviceRoutes } from './service';

export interface RouteSpec {
  summary: string;
  isPublic?: boolean;
  params?: ZodType;
  query?: ZodType;
  body?: ZodType;
  /** A body that is not JSON. */
  upload?: 'audio' | 'document';
  /** Missing where the reply is audio. */
  reply?: ZodType;
}

/** Keyed by method and path, so that a client needs only the types. */
export const ROUTES = {
  ...accountRoutes,
  ...projectRoutes,
  ...extractionRoutes,
  ...roomRoutes,
  ...recordingRoutes,
  ...serviceRoutes,
} satisfies Record<string, RouteSpec>;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
