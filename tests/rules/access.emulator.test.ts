import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createDocument, OWNER_ID, setUpClients } from './support';

const clients = setUpClients();

const OPERATIONS = {
  get: (reference) => getDoc(reference),
  list: (reference) => getDocs(reference.parent),
  create: (reference, data) => setDoc(reference, data),
  update: (reference, data) => updateDoc(reference, { ...data, deleted: true }),
  delete: (reference) => deleteDoc(reference),
};

describe.each(['places', 'visits'])('%s', (collectionName) => {
  describe.each(Object.keys(OPERATIONS))('%s', (operationName) => {
    test.each([
      ['owner', 'allowed', assertSucceeds],
      ['otherUser', 'denied', assertFails],
      ['signedOut', 'denied', assertFails],
    ])('%s is %s', async (identity, _result, assertResult) => {
      const data = createDocument(collectionName);
      const path = `users/${OWNER_ID}/${collectionName}/${data.id}`;
      if (operationName !== 'create') await setDoc(doc(clients.owner, path), data);
      await assertResult(OPERATIONS[operationName](doc(clients[identity], path), data));
    });
  });

  test.each(['owner', 'otherUser', 'signedOut'])(
    'a collection group query by %s is denied',
    (identity) => assertFails(getDocs(collectionGroup(clients[identity], collectionName))),
  );
});

describe.each([
  'users/{uid}',
  'users/{uid}/settings/{id}',
  'users/{uid}/places/{id}/places/{id}',
  'places/{id}',
  'roles/{uid}',
  'plans/{uid}',
])('the unknown path %s', (pathTemplate) => {
  const data = createDocument('places');
  const getReference = () =>
    doc(clients.owner, pathTemplate.replace('{uid}', OWNER_ID).replaceAll('{id}', data.id));

  test.each(['get', 'list', 'create', 'delete'])('denies %s', (operationName) =>
    assertFails(OPERATIONS[operationName](getReference(), data)),
  );

  test.each([{ role: 'admin' }, { plan: 'premium' }])('denies %j', (fields) =>
    assertFails(setDoc(getReference(), fields, { merge: true })),
  );
});

test.each([
  ['places', 'visits'],
  ['visits', 'places'],
])('a valid document of %s is denied in %s', async (sourceName, targetName) => {
  const data = createDocument(sourceName);
  await assertFails(
    setDoc(doc(collection(clients.owner, 'users', OWNER_ID, targetName), data.id), data),
  );
});
