import type { components } from './generated';

/** The request and response bodies of `server/openapi.json`, by name. */
export type Schemas = components['schemas'];

export type ClientMessage =
  { type: 'authenticate' | 'register'; token: string } | { type: 'acknowledge'; id: string };

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'change'; scope: 'records' | 'admin' }
  | { type: 'push'; id: string; kind: 'deadline' | 'reminder'; month: string };
