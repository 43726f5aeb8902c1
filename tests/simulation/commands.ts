import { UserFacingError } from '@/services/errorMessages';
import { NoCandidateError } from './operations/choices';
import { engineerOperations } from './operations/engineerOperations';
import { supervisorOperations } from './operations/supervisorOperations';
import { worldEvents } from './operations/worldEvents';

const OPERATIONS = { ...engineerOperations, ...supervisorOperations };

/** A refusal that the user would read is a normal result. Any other error fails the history. */
async function runOperation(world, phone, operation) {
  world.server.clock.advanceTime(60_000);
  try {
    await OPERATIONS[operation.name](phone, operation, world);
  } catch (error) {
    if (!(error instanceof UserFacingError || error instanceof NoCandidateError)) throw error;
  }
}

/** Causes `fault`, and returns the `NetworkFault` that is left for the network to apply. */
async function applyFault({ server }, request, fault) {
  if (fault === 'server_crash') {
    await server.crashBeforeCommit(request);
    return 'lost_request';
  }
  if (fault === 'server_error_after_commit') {
    await server.handleRequest(request);
    return 'server_error';
  }
  if (fault === 'revoked_token') {
    await server.injectRequest({ ...request, method: 'POST', url: '/auth/signout', body: {} });
    return null;
  }
  return fault;
}

function runSync(world, phone, { isRetry, requests }) {
  const remainingRequests = [...requests];
  return new Promise((resolve, reject) => {
    phone.device.network.selectFault = async (request) => {
      const { fault = null, concurrentOperation } = remainingRequests.shift() ?? {};
      if (concurrentOperation) await runOperation(world, phone, concurrentOperation).catch(reject);
      if (fault && request.url === '/sync/push') world.coverage.pushFaults.add(fault);
      if (fault !== 'app_killed') return applyFault(world, request, fault);

      // The server handles the request. The app that sent it never resumes, and a new one starts.
      await world.server.handleRequest(request);
      resolve(phone.launchApp());
      return new Promise(() => undefined);
    };
    phone.runSync({ isRetry }).then(resolve, reject);
  }).finally(() => phone.device.network.clearFaults());
}

export async function runCommand(world, command) {
  if (command.eventName) return worldEvents[command.eventName](world);

  const phone = world.phonesByName[command.phoneName];
  if (command.syncBefore) await runSync(world, phone, command.syncBefore);
  await phone.renewExpiredSession();
  for (const operation of command.operations) await runOperation(world, phone, operation);
  if (command.syncAfter) await runSync(world, phone, command.syncAfter);
  await phone.renewExpiredSession();
}

/** The first round sends every phone's work, and the second brings it to all the others. */
export async function syncWithoutFaults({ phones }) {
  for (const phone of [...phones, ...phones]) await phone.runSync({ isRetry: false });
}
