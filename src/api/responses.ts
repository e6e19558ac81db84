import * as v from 'valibot';

import { MAX_POST_RESPONSE_BYTES } from '../domain/limits';
import { SaveError, type SaveErrorKind } from '../domain/saveError';

const ERROR_KIND_BY_STATUS: Record<number, SaveErrorKind> = {
  403: 'Forbidden',
  404: 'NotFound',
  429: 'RateLimited',
};

export function createStatusError(endpointName: string, status: number): SaveError {
  return new SaveError(
    ERROR_KIND_BY_STATUS[status] ?? 'UnexpectedResponse',
    `The ${endpointName} endpoint responded with status ${status}`,
  );
}

/** Throws `UnexpectedResponse` when `body` is too large or is not JSON. */
export function parseJsonBody(body: string): unknown {
  if (exceedsUtf8Bytes(body, MAX_POST_RESPONSE_BYTES)) {
    throw new SaveError(
      'UnexpectedResponse',
      `The response body exceeds ${MAX_POST_RESPONSE_BYTES} bytes`,
    );
  }
  return parseResponseValue(v.pipe(v.string(), v.parseJson()), body);
}

/** Throws `UnexpectedResponse`, naming the first invalid field, when `value` does not match `schema`. */
export function parseResponseValue<Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) {
    const fieldPath = v.getDotPath(result.issues[0]) ?? 'body';
    throw new SaveError('UnexpectedResponse', `The response has an invalid ${fieldPath}`);
  }
  return result.output;
}

function exceedsUtf8Bytes(text: string, maxBytes: number): boolean {
  // A UTF-16 code unit takes at least one byte, so a very long text need not be encoded.
  return text.length > maxBytes || !v.is(v.pipe(v.string(), v.maxBytes(maxBytes)), text);
}
