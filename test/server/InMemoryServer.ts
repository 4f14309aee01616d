import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { getRequestListener } from '@hono/node-server';
import { WebSocketServer } from 'ws';
import { FakeClock } from '../../dev/fakes/FakeClock';
import type { ClientMessage, Schemas, ServerMessage } from '../../src/api/schemas';
import { buildCongregation, buildMember } from '../builders';
import { RecordStore } from './RecordStore';
import { buildErrorResponse, createRoutes } from './routes';

/** Builds the response itself, or calls `runRoute` to act before or after the real route. */
type Interceptor = (
  request: Request,
  runRoute: () => Promise<Response>,
) => Response | Promise<Response>;

/** Sheaf's API for one member, on loopback. Tests stub the secretary's routes with `interceptRoute`. */
export class InMemoryServer {
  delayMs = 0;
  isOffline = false;
  /** While set, every request gets this error. */
  failure: { status: 401 | 403 | 429 | 500; code: Schemas['ErrorCode'] } | null = null;
  pageSize = 1000;

  member = buildMember();
  congregation = buildCongregation();
  password: string = randomUUID();
  signInToken: string | null = null;
  readonly clock = new FakeClock();
  readonly sessionTokens = new Set<string>();
  readonly records = new RecordStore();
  readonly photos = new Map<string, Blob>();
  /** Each request so far, such as `GET /sync/pull`. */
  readonly requestLog: string[] = [];
  readonly socketMessages: ClientMessage[] = [];

  private readonly interceptors = new Map<string, Interceptor>();
  private readonly routes = createRoutes(this);
  private readonly listener = getRequestListener(request => this.handleRequest(request), {
    overrideGlobalObjects: false,
  });
  private readonly httpServer = createServer((request, response) =>
    this.isOffline ? request.destroy() : this.listener(request, response),
  );
  readonly sockets = new WebSocketServer({
    server: this.httpServer,
    verifyClient: () => !this.isOffline,
  });

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async startListening(): Promise<void> {
    this.sockets.on('connection', socket =>
      socket.on('message', data => {
        const message: ClientMessage = JSON.parse(String(data));
        this.socketMessages.push(message);
        if (message.type === 'authenticate') {
          socket.send(JSON.stringify({ type: 'ready' }));
        }
      }),
    );
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  stopListening(): void {
    this.sockets.clients.forEach(socket => socket.terminate());
    this.httpServer.close().closeAllConnections();
  }

  createSession(): Schemas['SignInResponse'] {
    const token = randomUUID();
    this.sessionTokens.add(token);
    return { token, member: this.member, congregation: this.congregation };
  }

  /** `route` is a method and a path, such as `POST /reports`. Returns the function that undoes it. */
  interceptRoute(route: string, interceptor: Interceptor): () => void {
    this.interceptors.set(route, interceptor);
    return () => this.interceptors.delete(route);
  }

  /** Intercepts `route`, and returns the array that collects the JSON bodies of its requests. */
  recordRequestBodies(
    route: string,
    buildResponse = () => new Response(null, { status: 204 }),
  ): unknown[] {
    const bodies: unknown[] = [];
    this.interceptRoute(route, async request => {
      bodies.push(JSON.parse((await request.text()) || 'null'));
      return buildResponse();
    });
    return bodies;
  }

  broadcastMessage(message: ServerMessage): void {
    this.sockets.clients.forEach(socket => socket.send(JSON.stringify(message)));
  }

  private async handleRequest(request: Request): Promise<Response> {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    this.requestLog.push(route);
    await sleep(this.delayMs, undefined, { ref: false });
    if (this.failure) {
      return buildErrorResponse(this.failure.status, this.failure.code);
    }
    const runRoute = async (): Promise<Response> => this.routes.fetch(request);
    return this.interceptors.get(route)?.(request.clone(), runRoute) ?? runRoute();
  }
}
