// Operator command: sets an account's role.
import { Argument } from 'commander';

import { ROLES } from '../domain/access.js';
import { setUserRole } from '../functions/src/accounts/users.js';
import { defineUserCommand, runUserCommand } from './userCommand.js';

const command = defineUserCommand('npm run user:role --', 'Set the role of an account.')
  .addArgument(new Argument('<role>', 'new role').choices(ROLES))
  .parse();
const [, role] = command.args;

await runUserCommand(command, async (firebase, userId) => {
  await setUserRole(firebase, { userId, role });
  return `role is ${role}`;
});
