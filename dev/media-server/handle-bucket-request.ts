export interface HttpRequest {
  method: string | undefined;
  url: URL;
  body: Buffer;
}

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

/** The part of the path-style S3 protocol that Lotmark uses, for one bucket. Signatures are not checked. */
export function handleBucketRequest(
  objects: Map<string, Buffer>,
  { method, url, body }: HttpRequest,
): HttpResponse {
  const key = url.pathname.split('/').slice(2).join('/');

  switch (method) {
    case 'GET':
      return key === ''
        ? listObjects(objects, url.searchParams.get('prefix') ?? '')
        : getObject(objects, key);
    case 'PUT':
      if (objects.has(key)) return { status: 412 };
      objects.set(key, body);
      return { status: 200 };
    case 'DELETE':
      objects.delete(key);
      return { status: 204 };
    default:
      return { status: 405 };
  }
}

function getObject(objects: Map<string, Buffer>, key: string): HttpResponse {
  const body = objects.get(key);
  return body ? { status: 200, headers: { 'Content-Type': 'image/jpeg' }, body } : { status: 404 };
}

function listObjects(objects: Map<string, Buffer>, prefix: string): HttpResponse {
  const contents = [...objects.keys()]
    .filter((key) => key.startsWith(prefix))
    .map((key) => `<Contents><Key>${key}</Key></Contents>`);

  return {
    status: 200,
    headers: { 'Content-Type': 'application/xml' },
    body: `<ListBucketResult><IsTruncated>false</IsTruncated>${contents.join('')}</ListBucketResult>`,
  };
}
