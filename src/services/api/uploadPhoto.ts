import {ApiError, parseApiError} from './ApiError';
import {getApiConfig, getRequestHeaders, resolveApiUrl} from './config';
import type {Photo} from './types';

const UPLOAD_TIMEOUT_MS = 90_000;

/** Uploads a JPEG. Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function uploadPhoto(
  jpegBytes: Uint8Array<ArrayBuffer>,
  onProgress: (fraction: number) => void,
): Promise<Photo> {
  const {getToken, onError} = getApiConfig();
  const token = getToken();

  return new Promise((resolve, reject) => {
    const rejectUpload = (error: ApiError): void => {
      onError(error, token);
      reject(error);
    };
    const request = new XMLHttpRequest();
    request.open('POST', resolveApiUrl('/photos'));
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.setRequestHeader('Content-Type', 'image/jpeg');
    for (const [name, value] of Object.entries(getRequestHeaders(token))) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = (event): void =>
      onProgress(event.loaded / jpegBytes.length);
    request.onerror = (): void =>
      rejectUpload(new ApiError(0, {code: 'network'}));
    request.ontimeout = (): void =>
      rejectUpload(new ApiError(0, {code: 'timeout'}));
    request.onload = (): void => {
      if (request.status >= 300) {
        rejectUpload(parseApiError(request.status, request.responseText));
        return;
      }
      try {
        resolve(JSON.parse(request.responseText));
      } catch {
        rejectUpload(
          new ApiError(request.status, {code: 'unexpected_response'}),
        );
      }
    };
    request.send(jpegBytes);
  });
}
