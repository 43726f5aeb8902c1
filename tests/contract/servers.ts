import { InMemoryServer } from '@fieldvouch/fakes';
import { startTestServer } from '../../server/tests/support/testServer';

/** Returns the rows of a `describe.each` that runs its tests against both implementations. */
export async function startContractServers() {
  return [
    ['in-memory server', new InMemoryServer()],
    ['real server', await startTestServer()],
  ];
}
