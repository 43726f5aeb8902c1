import { createUpsertItem } from '@fieldvouch/fakes';

/** Applies `changes`, such as `role` or `teamIds`, to the user of the `TestClient`. */
export async function updateUser({ admin }, client, changes) {
  const { users } = await admin.pullRows();
  const user = users.find(({ id }) => id === client.userId);
  await admin.pushAcceptedItems([createUpsertItem('users', { ...user, ...changes })]);
}
