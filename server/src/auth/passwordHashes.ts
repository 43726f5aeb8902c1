import bcrypt from 'bcryptjs';

const BCRYPT_COST = 10;
/** Has the format and cost of a real hash, and matches no password. */
const PLACEHOLDER_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Takes the same time when `passwordHash` is undefined, so timing reveals no account. */
export function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  return bcrypt.compare(password, passwordHash ?? PLACEHOLDER_HASH);
}
