import { assertFails } from '@firebase/rules-unit-testing';
import { collectionGroup, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { describe, test } from 'vitest';
import { testLogins } from '../../dev/testLogins';
import { environment } from './emulators';

const clients = [
  ['a signed-out client', environment.unauthenticatedContext().firestore()],
  ...testLogins.map(({ who, uid, claims }) => [
    who,
    environment.authenticatedContext(uid, claims).firestore(),
  ]),
];

// Each document looks like the client's own, by its path and by its fields.
const { uid } = testLogins[0];
const fields = { owner: uid, role: 'admin', paid: true };
const paths = [
  `diagnostics/${uid}`,
  `users/${uid}`,
  `roles/${uid}`,
  `entitlements/${uid}`,
  `users/${uid}/entitlements/pro`,
  `patterns/${uid}`,
];

describe.each(clients)('%s', (_who, database) => {
  test.each(paths)('cannot create, get, list, update or delete %s', async path => {
    const target = doc(database, path);
    await assertFails(setDoc(target, fields));

    await environment.withSecurityRulesDisabled(server => setDoc(doc(server.firestore(), path), fields));
    await assertFails(getDoc(target));
    await assertFails(getDocs(target.parent));
    await assertFails(getDocs(collectionGroup(database, target.parent.id)));
    await assertFails(updateDoc(target, { role: 'owner' }));
    await assertFails(deleteDoc(target));
  });
});
