import { ERROR_STATUS, type ErrorBody } from '@meeting/core';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError } from './errors';

export interface Access {
  serverUrl: string;
  token: string | null;
}

/** Resolves with the answer's body, or rejects with an `ApiError`. */
export type Send = <Body = void>(request: AxiosRequestConfig) => Promise<Body>;

const http = create({ timeout: 20_000 });

function readErrorBody(data: unknown): ErrorBody | null {
  const body = data as ErrorBody | null | undefined;
  return body?.error !== undefined && body.error in ERROR_STATUS ? body : null;
}

/** A proxy's own 401 or 404 must never sign someone out or drop a room, so only our body counts. */
function toApiError({ status, data, headers }: AxiosResponse): ApiError {
  const seconds = Number(headers['retry-after']);
  const { error, message } = readErrorBody(data) ?? {
    error: status === ERROR_STATUS.too_large ? 'too_large' : 'unavailable',
    message: `The server answered with status ${status}.`,
  };
  return new ApiError(error, message, seconds > 0 ? seconds * 1000 : undefined);
}

export function createSend(readAccess: () => Access, onRefused: (token: string) => void): Send {
  return async <Body>(request: AxiosRequestConfig): Promise<Body> => {
    const { serverUrl, token } = readAccess();
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await http
      .request<Body>({ ...request, baseURL: serverUrl, headers })
      .catch((cause: unknown) => {
        if (!isAxiosError(cause)) throw cause;
        const error = cause.response
          ? toApiError(cause.response)
          : new ApiError('offline', cause.message);
        if (token && error.code === 'unauthorized') onRefused(token);
        throw error;
      });
    // The API never answers with a page; a Wi-Fi portal or a wrong address does.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new ApiError('offline', `${serverUrl} answered with a web page.`);
    }
    return response.data;
  };
}
