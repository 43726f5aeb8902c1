const NO_SERVER_ADVICE = 'No PostgreSQL server answers. Start one, or set DATABASE_URL in .env.';
const PASSWORD_ADVICE =
  'PostgreSQL requires a valid password. Set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE in .env.';

const ADVICE_BY_ERROR_CODE: Record<string, string> = {
  ECONNREFUSED: NO_SERVER_ADVICE,
  ENOTFOUND: NO_SERVER_ADVICE,
  '28000':
    'PostgreSQL rejects the role. Create it with "sudo -u postgres createuser --createdb ROLE", or set DATABASE_URL in .env.',
  '28P01': PASSWORD_ADVICE,
  '3D000': 'The database in DATABASE_URL does not exist. Create it with "createdb DATABASE".',
};

/** Returns one line that says how to fix a connection error, or null for any other error. */
export function getConnectionAdvice(error: unknown): string | null {
  if (!(error instanceof Error)) return null;
  // pg reports an absent password from its SASL exchange, without a code.
  if (error.message.startsWith('SASL:')) return PASSWORD_ADVICE;
  return 'code' in error ? (ADVICE_BY_ERROR_CODE[String(error.code)] ?? null) : null;
}
