/**
 * Downloads through XMLHttpRequest, which reports a connection that drops during the body as an
 * error. On Android, Expo's fetch resolves with the bytes received so far.
 */
export function fetchFile(request: Request): Promise<Response> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    xhr.responseType = 'arraybuffer';
    request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    xhr.onload = () =>
      resolve(new Response(xhr.response, { status: xhr.status }));
    xhr.onerror = () => reject(new Error(`download of ${request.url} failed`));
    xhr.onabort = () =>
      reject(new Error(`download of ${request.url} was aborted`));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send();
  });
}
