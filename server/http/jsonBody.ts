import { Problem } from '../../core/contract/problems';

/** Twice what the largest script needs. A small body can unfold into far more memory than its bytes suggest. */
const MAX_VALUES = 1_500_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACKET, OPEN_BRACE] = Buffer.from('"\\,[{');

const countValues = (json: Buffer): number => {
  let count = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const byte = json[index];
    if (byte === QUOTE) {
      isInString = !isInString;
    } else if (byte === BACKSLASH) {
      index += 1;
    } else if (!isInString && (byte === COMMA || byte === OPEN_BRACKET || byte === OPEN_BRACE)) {
      count += 1;
    }
  }
  return count;
};

/** An empty body is an empty object. */
export const parseJsonBody = (body: Buffer): unknown => {
  if (body.length > MAX_VALUES && countValues(body) > MAX_VALUES) {
    throw new Problem('too_large');
  }
  try {
    return body.length === 0 ? {} : JSON.parse(body.toString());
  } catch {
    throw new Problem('invalid_request');
  }
};
