// OWASP's parameters for Argon2id, the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Imported lazily to keep server startup fast.
const importArgon2 = () => import('@node-rs/argon2');

// Keyboards differ in whether they emit ş as one code point or two.
const normalizePassword = password => password.normalize('NFKC');

export async function hashPassword(password) {
  const { hash } = await importArgon2();
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Does the same work without a `passwordHash`, so timing reveals no account. */
export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  const { verify } = await importArgon2();
  return verify(passwordHash, normalizePassword(password));
}
