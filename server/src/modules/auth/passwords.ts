import { hash, verify } from '@node-rs/argon2';

/** Keyboards encode an accented letter either as one code point or as two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Hashes with the library's defaults: argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes equally long when `passwordHash` is absent, so that timing does not reveal accounts. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
