import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's decoder knows only UTF-8, and the detector asks it for other encodings whatever the file.
Object.assign(globalThis, { TextDecoder });

export { decodeText } from '../../core/reading/decodeText';
