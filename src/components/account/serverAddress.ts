import { z } from 'zod';

const PRIVATE_IP = /^(?:(?:127|10)\.\d+|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_NAME = /^(?:localhost|\[::1\]|.+\.local)$/;

const isLocal = ({ hostname }: URL): boolean => PRIVATE_IP.test(hostname) || LOCAL_NAME.test(hostname);

const parse = (address: string): URL | null => {
  try {
    return /\s/.test(address) ? null : new URL(address);
  } catch {
    return null;
  }
};

/** Plain http would show the password to everyone on the way, so it is for the local network only. */
const originOf = (typed: string): string | null => {
  const hasScheme = typed.includes('://');
  const url = parse(hasScheme ? typed : `https://${typed}`);
  if (!url) {
    return null;
  }
  if (!hasScheme && isLocal(url)) {
    return `http://${url.host}`;
  }
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLocal(url)) ? url.origin : null;
};

/** An address as people type it, or an invitation link. Empty stands for the app's own server. */
export const serverAddressSchema = z
  .string()
  .trim()
  .transform((typed) => typed && originOf(typed))
  .pipe(z.string());
