import { PASSWORD } from '../../support/auth.js';

/** Submits the open Sign In form for a `member` whose password is PASSWORD. */
export async function signIn(app, member) {
  await app.getField('Email').fill(member.email);
  await app.getField('Password').fill(PASSWORD);
  await app.getButton('Sign in').click();
}

export async function signOut({ page, app }) {
  await app.getTab('Profile').click();
  await app.getButton('Sign out').click();
  await page.getByRole('dialog').locator(app.getButton('Sign out')).click();
}
