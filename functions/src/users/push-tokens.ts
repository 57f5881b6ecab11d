import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Handler } from '../api/handler';
import { readCaller } from '../api/read-caller';
import { getUsersCollection } from '../database/collections';
import { readQuery, runTransaction } from '../database/transactions';

/** An uninstalled app never unregisters, so only the most recently registered tokens are kept. */
const MAX_PUSH_TOKEN_COUNT = 10;

export const registerPushToken: Handler<'registerPushToken'> = ({ token }, { claims }) =>
  runTransaction(async (transaction) => {
    const caller = await readCaller(transaction, claims);
    const owners = await readQuery(
      transaction,
      getUsersCollection().where('pushTokens', 'array-contains', token),
    );

    for (const owner of owners) {
      if (owner.id !== caller.id) removePushToken(transaction, owner.id, token);
    }
    const otherTokens = caller.pushTokens.filter((pushToken) => pushToken !== token);
    transaction.update(getUsersCollection().doc(caller.id), {
      pushTokens: [...otherTokens, token].slice(-MAX_PUSH_TOKEN_COUNT),
    });
    return {};
  });

export const unregisterPushToken: Handler<'unregisterPushToken'> = ({ token }, { claims }) =>
  runTransaction(async (transaction) => {
    const caller = await readCaller(transaction, claims);
    removePushToken(transaction, caller.id, token);
    return {};
  });

function removePushToken(transaction: Transaction, userId: string, token: string): void {
  transaction.update(getUsersCollection().doc(userId), { pushTokens: FieldValue.arrayRemove(token) });
}
