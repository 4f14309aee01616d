// The defaults differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5200';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** A database of the tests' own, on the PostgreSQL server of `DATABASE_URL`. */
export const DATABASE_URL = new URL(
  `/sheaf_e2e_${API_PORT}`,
  process.env.DATABASE_URL ?? 'postgresql://postgres@localhost:5432',
).href;
