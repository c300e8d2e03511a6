import { createHash } from 'node:crypto';

/** Returns the digest in lower-case hex. */
export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
