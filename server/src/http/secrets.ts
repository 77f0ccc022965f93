import { hash, randomBytes } from 'node:crypto';

/** Generates an opaque 256-bit token or key. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Only this digest is stored. It needs no salt, because the secrets are random. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
