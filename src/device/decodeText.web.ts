export { decodeText } from '../../core/reading/decodeText';
