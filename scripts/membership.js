// The operator's way to give a family a membership, or to take that gift back. docs/membership.md has the set-up.
import { existsSync } from 'node:fs';
import { isMember } from '../functions/core/membership.js';
import { main, Refusal } from './run/commands.js';
import { joinLocalBackend } from './run/localBackend.js';

const USAGE = `Usage: npm run membership -- show EMAIL
         npm run membership -- grant EMAIL lifetime
         npm run membership -- grant EMAIL DAYS      (1 to 9999)
         npm run membership -- revoke EMAIL
  Add --local for the emulators of a running "npm start".`;

function describe({ productId, expiresAt, source }) {
  const end = expiresAt === null ? '' : `, until ${new Date(expiresAt).toISOString()}`;
  return `${productId} member (${source})${end}`;
}

await main(async () => {
  const words = process.argv.slice(2).map((word) => word.normalize('NFKC').trim().toLowerCase());
  const [action, typedEmail, ...rest] = words.filter((word) => word !== '--local');
  const term = rest.join(' ');
  const termRule = new Map([
    ['show', /^$/],
    ['grant', /^(lifetime|[1-9]\d{0,3})$/],
    ['revoke', /^$/],
  ]).get(action);
  if (!typedEmail || !termRule?.test(term)) throw new Refusal(USAGE);

  if (words.includes('--local')) await joinLocalBackend();
  else if (!existsSync(process.env.GOOGLE_APPLICATION_CREDENTIALS ?? ''))
    throw new Refusal(
      "Set GOOGLE_APPLICATION_CREDENTIALS to the file of the project's service account key, or add --local.",
    );
  process.env.METADATA_SERVER_DETECTION = 'none';

  const { emailRule } = await import('../functions/core/forms.js');
  const email = emailRule.safeParse(typedEmail).data;
  if (!email) throw new Refusal(`"${typedEmail}" is not an e-mail address.`);

  const { readAccount } = await import('../functions/api/families.js');
  const { auth } = await import('../functions/api/firebase.js');
  const { grant, revoke } = await import('../functions/billing/grants.js');
  const causes = {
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
