import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../database/client.js';
import { rateLimits } from '../../database/schema/auth.js';
import { hashSecret } from '../../http/secrets.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_EMAIL_AND_NETWORK = 10;
const MAX_FAILURES_PER_NETWORK = 100;

interface SignInAttempt {
  email: string;
  network: string;
}

function getEmailKey({ email, network }: SignInAttempt): string {
  return hashSecret(`${network} ${email}`);
}

/** Both counters are per client network, so failures elsewhere cannot lock a user out. */
export function createSignInLimiter(database: Database) {
  const options = {
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
  };
  const emailLimiter = new RateLimiterPostgres({
    ...options,
    keyPrefix: 'email',
    points: MAX_FAILURES_PER_EMAIL_AND_NETWORK,
  });
  const networkLimiter = new RateLimiterPostgres({
    ...options,
    keyPrefix: 'network',
    points: MAX_FAILURES_PER_NETWORK,
  });

  return {
    /** Counts `attempt` before its password is verified, so that concurrent guesses count too. */
    async countAttempt(attempt: SignInAttempt): Promise<{ retryAfterSeconds: number } | undefined> {
      try {
        await networkLimiter.consume(attempt.network);
        await emailLimiter.consume(getEmailKey(attempt));
        return undefined;
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        return { retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)) };
      }
    },

    async recordSuccess(attempt: SignInAttempt): Promise<void> {
      await networkLimiter.reward(attempt.network);
      await emailLimiter.delete(getEmailKey(attempt));
    },
  };
}
