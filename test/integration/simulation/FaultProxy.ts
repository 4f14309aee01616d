import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { addCleanupTask } from '../../cleanup';
import { API_URL } from '../../devServer/environment';

interface RecordedRequest {
  path: string;
  method: string;
  authorization: string;
  body?: string;
}

/** Calls `forward` any number of times. Resolving no response drops the connection. */
type RequestFault = (forward: () => Promise<Response>) => Promise<Response | void>;

/** The network between one simulated phone and the real server. */
export class FaultProxy {
  /** The writes that got status 200, whether or not the response reached the phone. */
  readonly acceptedWrites: RecordedRequest[] = [];
  private readonly faults = new Map<number, RequestFault>();
  private requestCount = 0;

  /** Resolves the proxy's URL. */
  async startListening(): Promise<string> {
    const server = createServer((request, response) => this.handleRequest(request, response));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    addCleanupTask(() => server.close().closeAllConnections());
    return `http://127.0.0.1:${server.address().port}`;
  }

  /** Applies `fault` to the request that follows the next `skipCount` requests. */
  scheduleFault(skipCount: number, fault: RequestFault): void {
    this.faults.set(this.requestCount + skipCount, fault);
  }

  clearFaults(): void {
    this.faults.clear();
  }

  async forwardRequest(request: RecordedRequest): Promise<Response> {
    const { path, method, authorization, body } = request;
    const headers = { authorization, 'content-type': 'application/json' };
    const response = await fetch(API_URL + path, { method, headers, body });
    if (method !== 'GET' && response.status === 200) {
      this.acceptedWrites.push(request);
    }
    return response;
  }

  private async handleRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const fault = this.faults.get(this.requestCount) ?? (forward => forward());
    this.requestCount += 1;
    const { url: path, method, headers } = incoming;
    const body = (await readText(incoming)) || undefined;
    const response = await fault(() =>
      this.forwardRequest({ path, method, authorization: headers.authorization, body }),
    );
    if (response) {
      outgoing
        .writeHead(response.status, { 'content-type': 'application/json' })
        .end(await response.text());
    } else {
      outgoing.destroy();
    }
  }
}
