// The operator's way to give a family a membership, or to take that gift back. docs/membership.md has the set-up.
import { isMember } from '../functions/core/membership.js';
import { main, Refusal } from './run/commands.js';

const USAGE = `Usage: npm run membership -- show EMAIL
         npm run membership -- grant EMAIL lifetime
         npm run membership -- grant EMAIL DAYS      (1 to 9999)
         npm run membership -- revoke EMAIL`;

function describe({ productId, expiresAt, source }) {
  const end = expiresAt === null ? '' : `, until ${new Date(expiresAt).toISOString()}`;
  return `${productId} member (${source})${end}`;
}

await main(async () => {
  const [action, email, ...rest] = process.argv.slice(2).map((word) => word.trim().toLowerCase());
  const term = rest.join(' ');
  const termRule = new Map([
    ['show', /^$/],
    ['grant', /^(lifetime|[1-9]\d{0,3})$/],
    ['revoke', /^$/],
  ]).get(action);
  if (!email || !termRule?.test(term)) throw new Refusal(USAGE);

  const { env } = process;
  if (!env.GOOGLE_APPLICATION_CREDENTIALS && !(env.FIRESTORE_EMULATOR_HOST && env.FIREBASE_AUTH_EMULATOR_HOST))
    throw new Refusal("Set GOOGLE_APPLICATION_CREDENTIALS to the file of the Firebase project's service account key.");
  env.METADATA_SERVER_DETECTION = 'none';

  const { readAccount } = await import('../functions/api/families.js');
  const { auth } = await import('../functions/api/firebase.js');
  const { grant, revoke } = await import('../functions/billing/grants.js');
  const causes = {
    'auth/invalid-email': `"${email}" is not an e-mail address.`,
    'auth/user-not-found': `No parent has signed up as ${email}.`,
    consentNeeded: `${email} has not given the guardian's consent in the app yet.`,
    deletionUnfinished: `${email} is being deleted.`,
  };
  try {
    const { uid } = await auth.getUserByEmail(email);
    if (action === 'grant') await grant(uid, term === 'lifetime' ? null : Number(term), Date.now());
    if (action === 'revoke') await revoke(uid, Date.now());
    const { entitlements } = await readAccount(uid);
    console.log(`${email}: ${isMember(entitlements, Date.now()) ? describe(entitlements[0]) : 'not a member'}`);
  } catch (error) {
    throw error.code in causes ? new Refusal(causes[error.code]) : error;
  }
});
