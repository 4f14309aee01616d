import { randomBytes, randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { Schemas } from '../../src/api/schemas';
import type { Talk } from '../../src/domain/records';
import type { InMemoryServer } from './InMemoryServer';
import { pushRecords, pushReport } from './writeRules';

export function buildErrorResponse(status: number, code: Schemas['ErrorCode']): Response {
  const body: Schemas['ErrorResponse'] = {
    code,
    message: `The in-memory server responded with ${code}.`,
  };
  return Response.json(body, { status });
}

export function createRoutes(server: InMemoryServer): Hono {
  const app = new Hono();
  addSignInRoutes(app, server);

  app.use(async (context, next) =>
    server.sessionTokens.has(readToken(context.req.raw))
      ? next()
      : buildErrorResponse(401, 'invalid_token'),
  );
  addAccountClosingRoutes(app, server);

  app.use(async (_context, next) =>
    server.member.active ? next() : buildErrorResponse(403, 'not_a_member'),
  );
  addMemberRoutes(app, server);

  app.use(async (_context, next) =>
    server.member.role === 'secretary' ? next() : buildErrorResponse(403, 'secretary_required'),
  );
  addTalkRoutes(app, server);
  return app;
}

function readToken(request: Request): string {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

function addSignInRoutes(app: Hono, server: InMemoryServer): void {
  function signIn(areCredentialsValid: boolean): Response {
    if (!areCredentialsValid) {
      return buildErrorResponse(401, 'invalid_credentials');
    }
    return server.member.active
      ? Response.json(server.createSession())
      : buildErrorResponse(403, 'not_a_member');
  }

  app.post('/auth/login', async context => {
    const { email, password } = await context.req.json<Schemas['LoginRequest']>();
    return signIn(
      email.trim().toLowerCase() === server.member.email && password === server.password,
    );
  });
  app.post('/auth/magic', context => {
    server.signInToken = randomBytes(8).toString('hex');
    return context.body(null, 202);
  });
  app.post('/auth/verify', async context => {
    const { token } = await context.req.json<{ token: string }>();
    if (token !== server.signInToken) {
      return buildErrorResponse(401, 'invalid_link');
    }
    server.signInToken = null;
    return signIn(true);
  });
}

function addAccountClosingRoutes(app: Hono, server: InMemoryServer): void {
  app.post('/auth/logout', context => {
    server.sessionTokens.delete(readToken(context.req.raw));
    return context.body(null, 204);
  });
  app.post('/deletion-requests', context => {
    server.failure = { status: 401, code: 'member_deleted' };
    return context.json(
      { id: randomUUID(), status: 'open', requestedAt: server.clock.getNow().toISOString() },
      201,
    );
  });
}

function addMemberRoutes(app: Hono, server: InMemoryServer): void {
  app.patch('/me', async context => {
    server.member = { ...server.member, ...(await context.req.json<object>()) };
    return context.json(server.member);
  });
  app.post('/sync/push', async context =>
    context.json(pushRecords(server.records, await context.req.json())),
  );
  app.get('/sync/pull', context => {
    const page = server.records.readPage(Number(context.req.query('since')), server.pageSize);
    const shouldCheckPhotos =
      context.req.query('checkPhotos') === 'true' || page.contacts.length > 0;
    const photoIds = server.records
      .listRecords('contacts')
      .flatMap(contact => contact.photoId ?? []);
    const missingPhotoIds = shouldCheckPhotos ? photoIds.filter(id => !server.photos.has(id)) : [];
    const { member, congregation } = server;
    const body: Schemas['PullResponse'] = { ...page, missingPhotoIds, member, congregation };
    return context.json(body);
  });
  app.post('/reports', async context => {
    const body = pushReport(
      server.records,
      await context.req.json(),
      server.congregation,
      server.clock.getNow(),
    );
    return body ? context.json(body) : buildErrorResponse(409, 'report_not_open');
  });
  app.post('/photos', async context => {
    const { id, file } = await context.req.parseBody<{ id: string; file: File }>();
    if (!server.records.listRecords('contacts').some(contact => contact.photoId === id)) {
      return buildErrorResponse(404, 'contact_not_found');
    }
    server.photos.set(id, file);
    return context.body(null, 204);
  });
  app.get('/photos/:id', context => {
    const photo = server.photos.get(context.req.param('id'));
    return photo ? new Response(photo) : buildErrorResponse(404, 'not_found');
  });
}

function addTalkRoutes(app: Hono, { member, records }: InMemoryServer): void {
  function mergeTalk(talk: Talk): Schemas['TalkResponse'] {
    const outcome = records.mergeRecord('talks', { ...talk, updatedBy: member.id });
    return { outcome, talk: records.findRecord('talks', talk.id) ?? null };
  }

  app.put('/talks/:id', async context =>
    context.json(
      mergeTalk({
        ...(await context.req.json<Talk>()),
        id: context.req.param('id'),
        deleted: false,
      }),
    ),
  );
  app.delete('/talks/:id', context => {
    const stored = records.findRecord('talks', context.req.param('id'));
    const updatedAt = String(context.req.query('updatedAt'));
    return context.json(
      stored
        ? mergeTalk({ ...stored, updatedAt, deleted: true })
        : { outcome: 'applied', talk: null },
    );
  });
}
