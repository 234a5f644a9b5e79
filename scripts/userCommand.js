// What the operator commands for one account share: the email argument, the project and the account lookup.
import { Command } from 'commander';

import { connectFirebase } from './connectFirebase.js';

export function defineUserCommand(name, description) {
  return new Command(name)
    .description(description)
    .argument('<email>', 'email of an existing account')
    .option('--project <id>', 'Firebase project id (default: GCLOUD_PROJECT, or the local emulators)');
}

/** Runs `updateUser(firebase, userId)` for the parsed `command`, and prints the text that it resolves to. */
export async function runUserCommand(command, updateUser) {
  const [email] = command.args;
  const firebase = connectFirebase({ projectId: command.opts().project });
  try {
    const { uid } = await firebase.auth.getUserByEmail(email);
    console.log(`${email} in ${firebase.projectId}: ${await updateUser(firebase, uid)}`);
  } catch (error) {
    const message = error.code === 'auth/user-not-found' ? 'no account has this email' : error.message;
    command.error(`error: ${email} in ${firebase.projectId}: ${message}`);
  }
}
