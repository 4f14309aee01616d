import { Buffer } from 'buffer';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { ApiError, convertAxiosError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** An axios instance whose requests reject only with `AppError`. */
export type ApiClient = AxiosInstance;

interface ApiSession {
  token: string;
  onRefusal?(error: ApiError): void;
}

export function createApiClient(apiUrl: string, session?: ApiSession): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: session ? { Authorization: `Bearer ${session.token}` } : {},
  });
  client.interceptors.response.use(null, axiosError => {
    const error = convertAxiosError(axiosError);
    if (error instanceof ApiError && error.isSessionRefusal()) {
      session?.onRefusal?.(error);
    }
    throw error;
  });
  return client;
}

/** Resolves a response's exact bytes in base64; decoding it as text would drop a CSV file's BOM. */
export async function downloadBase64(
  api: ApiClient,
  url: string,
  config?: AxiosRequestConfig,
): Promise<string> {
  const response = await api.get<string>(url, {
    ...config,
    responseType: 'arraybuffer',
    transformResponse: (body: ArrayBuffer, headers) =>
      headers['content-type'] === 'application/json'
        ? JSON.parse(Buffer.from(body).toString()) // An error body.
        : Buffer.from(body).toString('base64'),
  });
  return response.data;
}
