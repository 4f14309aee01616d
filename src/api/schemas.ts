import type { components } from './generated';

/** The request and response bodies of `server/openapi.json`, by name. */
export type Schemas = components['schemas'];

export type ClientMessage = Schemas['ClientMessage'];
export type ServerMessage = Schemas['ServerMessage'];
