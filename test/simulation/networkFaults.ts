import { classifyRequest } from './network';
import { executeAsScript, generateCall } from './userActions';

function completeRequest({ network }, phone, request) {
  return network.completeRequest(phone, request);
}

/** Other steps run before the phone gets the response. */
async function holdResponse({ network }, _phone, request) {
  request.response = await network.forwardRequest(request);
}

async function dropResponse(world, phone, request) {
  await world.network.forwardRequest(request);
  world.recordFault(phone, 'lost reply');
  await phone.run(request.fail);
}

function delayRequest(world, phone, request, faultName = 'late request') {
  if (request.method === 'GET' || request.path === '/auth/sign-in') return;
  world.network.delayedRequests.push({ phone, request, faultName });
}

function timeOutRequest(world, phone, request) {
  world.logStep(phone.platform, `times out: ${request.method} ${request.path}`);
  delayRequest(world, phone, request);
  return phone.run(request.fail);
}

function duplicateRequest(world, phone, request) {
  delayRequest(world, phone, request, 'late duplicate');
  return completeRequest(world, phone, request);
}

function answerAsPortal({ network }, phone, request) {
  return network.deliverPortalPage(phone, request);
}

async function killAtRequest(world, phone, request) {
  const phase = world.random.pickOne(['unsent', 'in flight', 'answered']);
  if (phase === 'in flight') delayRequest(world, phone, request);
  if (phase === 'answered') await world.network.forwardRequest(request);
  world.recordFault(
    phone,
    `kill at request: ${classifyRequest(request)}`,
    `${request.path}, ${phase}`,
  );
  phone.kill();
}

/** Ends the response at an earlier version, and writes before the phone asks for the next page. */
async function writeBetweenPages(world, phone, request) {
  const { backend, network, random } = world;
  const teacher = network.getTeacher(request);
  const sinceVersion = Number(request.path.split('since=')[1]);
  const versionCount = teacher.ledger.version - sinceVersion;
  if (versionCount < 2) return completeRequest(world, phone, request);
  const pageBreak = {
    teacherId: teacher.account.id,
    version: sinceVersion + 1 + random.nextInteger(versionCount - 1),
  };
  await backend.callProcedure('addPageBreak', pageBreak);
  await holdResponse(world, phone, request);
  await backend.callProcedure('removePageBreak', pageBreak);
  const page = JSON.parse(request.response.body);
  await executeAsScript(
    world,
    teacher,
    generateCall(world, teacher.ledger.records),
  );
  if (
    page.version < page.latestVersion &&
    page.latestVersion < teacher.ledger.version
  )
    world.recordFault(phone, 'write between the pages of a pull');
  await completeRequest(world, phone, request);
}

/** Takes one of the phone's requests a step further, possibly with a fault. */
export function advanceRequest(world, phone) {
  const request = world.random.pickOne(phone.requests);
  const action = world.network.recordRequest(request);
  if (phone.connection === 'offline') {
    world.recordFault(phone, 'request while offline', request.path);
    return phone.run(request.fail);
  }
  if (phone.connection === 'portal')
    return answerAsPortal(world, phone, request);
  if (request.response || action?.serverError)
    return completeRequest(world, phone, request);
  const kind = classifyRequest(request);
  const handleRequest = world.pickWeighted([
    [60, completeRequest],
    [10, holdResponse],
    [7, dropResponse],
    [4, timeOutRequest],
    [7, duplicateRequest],
    [3, answerAsPortal],
    [kind === 'upload' ? 20 : 6, killAtRequest],
    [kind === 'pull' ? 10 : 0, writeBetweenPages],
  ]);
  return handleRequest(world, phone, request);
}

export function forwardDelayedRequest({ network, random }) {
  return network.forwardDelayedRequest(
    random.nextInteger(network.delayedRequests.length),
  );
}

export function disconnectPhone(world, phone) {
  phone.connection = world.random.pickOne(['offline', 'offline', 'portal']);
  world.logStep(phone.platform, `connection: ${phone.connection}`);
}

export function reconnectPhone(world, phone) {
  phone.connection = 'online';
  world.logStep(phone.platform, 'connection: online');
  return phone.resumeTransfers();
}

export function invalidateToken(world, phone) {
  const procedureName = world.random.pickOne([
    'expireSession',
    'revokeSession',
  ]);
  world.logStep('server', `${procedureName} of ${phone.platform}`);
  phone.invalidToken = phone.session.token;
  return world.backend.callProcedure(procedureName, phone.invalidToken);
}
