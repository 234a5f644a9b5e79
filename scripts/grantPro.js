// Operator command: grants Pro without a purchase, or ends such a grant. Store subscriptions are unaffected.
import { InvalidArgumentError, Option } from 'commander';

import { ensureUser } from '../functions/src/accounts/users.js';
import {
  readEntitlement,
  revokeProGrant,
  saveProGrant,
} from '../functions/src/entitlements/entitlementStore.js';
import { defineUserCommand, runUserCommand } from './userCommand.js';

const DAY_MS = 24 * 60 * 60_000;
const MAX_DAY_COUNT = 36_500;

function parseDayCount(text) {
  const dayCount = Number(text);
  if (Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_DAY_COUNT) return dayCount;
  throw new InvalidArgumentError(`It must be an integer in 1..${MAX_DAY_COUNT}.`);
}

function formatEntitlement(entitlement) {
  if (!entitlement?.isPro) return 'Pro is not active';
  const source = entitlement.platform ? `${entitlement.platform} subscription` : 'operator grant';
  const expiry = entitlement.expiresAt
    ? `until ${new Date(entitlement.expiresAt).toISOString()}`
    : 'with no expiry';
  return `Pro is active ${expiry} (${source})`;
}

const command = defineUserCommand('npm run user:pro --', 'Grant Pro to an account, or end its grant.')
  .option('--days <count>', 'length of the grant (default: no expiry)', parseDayCount)
  .addOption(new Option('--revoke', 'end the grant now').conflicts('days'))
  .parse();
const { days, revoke } = command.opts();

await runUserCommand(command, async (firebase, userId) => {
  const { firestore } = firebase;
  await ensureUser(firebase, userId);
  if (revoke) await revokeProGrant(firestore, userId);
  else await saveProGrant(firestore, { userId, expiresAt: days ? Date.now() + days * DAY_MS : null });
  return formatEntitlement(await readEntitlement(firestore, userId));
});
