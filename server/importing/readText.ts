import type { Source } from '../../core/extraction/source';
import { decodeText } from '../../core/reading/decodeText';
import { plainSource } from '../../core/reading/plainSource';

export const readText = (bytes: Uint8Array): Source => plainSource(decodeText(bytes));
