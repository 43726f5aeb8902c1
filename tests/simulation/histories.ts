import { array, boolean, constant, constantFrom, nat, oneof, option, record } from 'fast-check';
import { engineerOperations } from './operations/engineerOperations';
import { supervisorOperations } from './operations/supervisorOperations';
import { worldEvents } from './operations/worldEvents';

export const FAULTS = [
  'lost_response',
  'lost_request',
  'duplicate_request',
  'timeout',
  'server_error',
  'server_error_after_commit',
  'captive_portal',
  'revoked_token',
  'app_killed',
  'server_crash',
];

function createPlainRecord(model) {
  return record(model, { noNullPrototype: true });
}

function createPhoneCommandArbitrary(phoneNames, operationNames) {
  const operation = createPlainRecord({
    name: constantFrom(...operationNames),
    targetIndex: nat(5),
    valueIndex: nat(11),
  });
  // `requests[n]` decides what happens to the nth request of the sync. Later ones succeed.
  const request = createPlainRecord({
    fault: option(constantFrom(...FAULTS), { freq: 2 }),
    concurrentOperation: oneof({ weight: 3, arbitrary: constant(null) }, operation),
  });
  const sync = createPlainRecord({
    isRetry: boolean(),
    requests: array(request, { maxLength: 3 }),
  });
  return createPlainRecord({
    phoneName: constantFrom(...phoneNames),
    syncBefore: option(sync, { freq: 2 }),
    operations: array(operation, { maxLength: 5 }),
    syncAfter: option(sync, { freq: 3 }),
  });
}

// Names are repeated to weight them, so that more histories reach a second submission.
const engineerCommand = createPhoneCommandArbitrary(
  ['engineer', 'teammate', 'engineer', 'teammate', 'soloEngineer'],
  [...Object.keys(engineerOperations), 'answerStep', 'finishJob'],
);
const supervisorCommand = createPhoneCommandArbitrary(
  ['supervisor'],
  [
    ...Object.keys(supervisorOperations),
    'returnJob',
    'returnJob',
    'closeAction',
    'discardFailedWork',
  ],
);
const eventCommand = createPlainRecord({ eventName: constantFrom(...Object.keys(worldEvents)) });

export const historyArbitrary = array(
  oneof(
    { weight: 6, arbitrary: engineerCommand },
    { weight: 3, arbitrary: supervisorCommand },
    { weight: 1, arbitrary: eventCommand },
  ),
  { minLength: 15, maxLength: 35, size: 'max' },
);
