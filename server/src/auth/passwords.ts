import { hash, verify } from '@node-rs/argon2';
import { newPasswordSchema, refuse, validate } from '@porchlight/domain';

// OWASP's setting for argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// As zxcvbn counts them, eight characters without a pattern pass, and "Summer2026!" does not.
const FEWEST_GUESSES = 1e8;
// Its time grows steeply with length and with each reading of "p@55w0rd" that it tries.
const EFFORT = { maxLength: 64, l33tMaxSubstitutions: 8 };

async function loadEstimator() {
  const { ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  const { dictionary, adjacencyGraphs } = await import('@zxcvbn-ts/language-common');
  return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, ...EFFORT });
}

// On first use, since most processes never see a new password.
let estimator: ReturnType<typeof loadEstimator> | undefined;

/** Keyboards differ in how they write "é", so a secret is hashed in one Unicode form. */
export const hashSecret = (secret: string) => hash(secret.normalize(), COST);

/** Takes as long when there is nothing to compare with, so the time gives nothing away. */
export async function secretMatches(stored: string | null | undefined, secret: string) {
  if (stored) return verify(stored, secret.normalize());
  await hashSecret(secret);
  return false;
}

export async function hashNewPassword(password: string, email: string): Promise<string> {
  validate(newPasswordSchema, { password });
  const ownWords = ['porchlight', email, ...email.split('@')];
  estimator ??= loadEstimator();
  if ((await estimator).check(password, ownWords).guesses < FEWEST_GUESSES) {
    throw refuse.invalid({
      password: 'That password is too common or too easy to guess. Try a few unrelated words.',
    });
  }
  return hashSecret(password);
}
