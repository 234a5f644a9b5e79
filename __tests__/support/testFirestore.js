// An empty Firestore database on the emulator, under a project id that no other test uses.
import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

export function createTestFirestore() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  return getFirestore(initializeApp({ projectId }, projectId));
}
