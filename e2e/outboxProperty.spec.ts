import { expect } from '@playwright/test';
import fc from 'fast-check';
import { launchServices } from '../dev/fakes/launchServices';
import { createScriptedPhone } from '../dev/fakes/scriptedPhone';
import { readJpegLabel } from '../dev/fakes/syntheticImages';
import { exhaustRetries, queuePhoto, readOutbox } from '../dev/testing/outbox';
import { readStoredReport } from '../dev/testing/storedData';
import { RETRIES_EXHAUSTED } from '../src/services/outbox/ordering';
import { test } from './support/serverFixtures';

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_108);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 30);
const LABELS = ['Leaks', 'Strainer'];

const reportIndex = fc.constantFrom(0, 1);
const defineStep = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const stepArbitrary = fc.oneof(
  defineStep(7, 'typeText', { reportIndex, text: fc.constantFrom('a', 'ü', ' \n', '💧') }),
  defineStep(4, 'toggleItem', { reportIndex, itemIndex: fc.nat(LABELS.length - 1) }),
  defineStep(5, 'addPhoto', { reportIndex }),
  defineStep(3, 'removePhoto', { reportIndex, photoIndex: fc.nat(3) }),
  defineStep(1, 'submitReport', { reportIndex, isResponseLost: fc.boolean() }),
  defineStep(4, 'failWrites', {
    method: fc.constantFrom('POST', 'PATCH', 'DELETE'),
    fault: fc.constantFrom(
      'lostResponse',
      'lostResponse',
      'interruptedBody',
      'connectionError',
      500,
      503,
    ),
    count: fc.integer({ min: 1, max: 5 }),
  }),
  defineStep(3, 'failNextEntry', { method: fc.constantFrom('POST', 'PATCH') }),
  defineStep(3, 'exhaustRetries'),
  defineStep(2, 'expireToken'),
  defineStep(3, 'setNetwork', {
    networkMode: fc.constantFrom('online', 'online', 'offline', 'noRoute'),
  }),
  defineStep(2, 'restartApp'),
  defineStep(6, 'sendOutbox'),
);

/** Each report step acts through the app, and records in `expected` what the user intended. */
const REPORT_STEPS = {
  typeText: async ({ session }, expected, { text }) => {
    await session.reportEditor.editFindings(
      expected.id,
      expected.findings + text,
      expected.findings,
    );
    expected.findings += text;
  },
  toggleItem: async ({ session }, expected, { itemIndex }) => {
    const item = expected.checklist[itemIndex];
    item.done = !item.done;
    await session.reportEditor.setChecklistItem(expected.id, item);
  },
  addPhoto: async (run, expected) => {
    const label = `photo ${(run.photoCount += 1)}`;
    // Unlike two exposures, two steps can share a millisecond.
    const takenAt = new Date(Date.UTC(2026, 0, 1, 0, run.photoCount)).toISOString();
    await queuePhoto(run.phone, run.session, expected.id, label, undefined, takenAt);
    expected.photos.push(label);
  },
  removePhoto: async ({ session }, expected, { photoIndex }) => {
    const [label] = expected.photos.splice(photoIndex, 1);
    if (!label) return;
    const { photos } = await readStoredReport(session, expected.id);
    await session.reportEditor.removePhoto(
      expected.id,
      photos.find(photo => photo.caption === label).id,
    );
  },
  submitReport: async (run, expected, { isResponseLost }) => {
    if (expected.findings.trim() === '' && expected.photos.length === 0) return;
    if (isResponseLost) {
      PHONE_STEPS.failWrites(run, { path: /submit$/, fault: 'lostResponse', count: 1 });
    }
    await run.session.reportEditor.submitReport(expected.id, {});
    expected.status = 'submitted';
  },
};

const PHONE_STEPS = {
  failWrites: (run, rule) => run.faultRemovers.push(run.phone.network.injectFault(rule)),
  failNextEntry: ({ phone, faultRemovers }, { method }) => {
    let failingKey = null;
    const removeFault = phone.network.addInterceptor((request, forwardRequest) => {
      const key = request.headers.get('idempotency-key');
      if (request.method === method) failingKey ??= key;
      return key !== null && key === failingKey
        ? new Response(null, { status: 500 })
        : forwardRequest();
    });
    faultRemovers.push(removeFault);
  },
  exhaustRetries: ({ session }) => exhaustRetries(session),
  expireToken: ({ phone }) => {
    const { authorization } = phone.network.requests.findLast(
      request => request.headers.authorization,
    ).headers;
    phone.network.addInterceptor((request, forwardRequest) =>
      request.headers.get('authorization') === authorization
        ? new Response(null, { status: 401 })
        : forwardRequest(),
    );
  },
  setNetwork: ({ phone }, { networkMode }) => phone.setState({ networkMode }),
  sendOutbox: ({ session }) => session.outbox.sendNow(),
  restartApp: async run => {
    const { sessionManager } = launchServices(run.phone, { serverUrl: run.serverUrl });
    await sessionManager.restoreSession();
    run.session = sessionManager.getSession();
  },
};

async function startRun(serverUrl, user) {
  const phone = createScriptedPhone(fetch);
  phone.setCredentials(user);
  const { sessionManager } = launchServices(phone, { serverUrl });
  await sessionManager.restoreSession();
  expect(await sessionManager.signIn()).toBe('signedIn');
  const session = sessionManager.getSession();
  expect(await session.sync.syncNow()).toBe(true);
  return { phone, serverUrl, session, photoCount: 0, faultRemovers: [] };
}

/** Ends the faults, and presses Retry until nothing is unsent. */
async function drainOutbox({ phone, session, faultRemovers }) {
  for (const removeFault of faultRemovers) removeFault();
  phone.setState({ networkMode: 'online' });
  await expect(async () => {
    await session.connection.probeServer();
    for (const { subjectId, failureCode } of await readOutbox(session)) {
      if (failureCode === null) continue;
      expect(failureCode).toBe(RETRIES_EXHAUSTED);
      await session.outbox.retryFailedEntries(subjectId);
    }
    await session.outbox.sendNow();
    expect(await readOutbox(session)).toEqual([]);
  }).toPass({ timeout: 30_000 });
}

async function readPlatformReport(platform, reportId) {
  const path = `/platform/reports/${reportId}`;
  const { id, status, findings, checklist, photos } = await platform.requestJson('GET', path);
  const labels = photos.map(async photo => {
    const response = await platform.sendRequest('GET', `${path}/photos/${photo.id}/file`);
    return readJpegLabel(new Uint8Array(await response.arrayBuffer()));
  });
  return { id, status, findings, checklist, photos: await Promise.all(labels) };
}

test('no interleaving of work and faults loses, duplicates or reorders anything', async ({
  stack,
  organization,
}) => {
  test.setTimeout(RUN_COUNT * 20_000);
  const user = await organization.createUser();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async steps => {
      const system = await organization.createSystem();
      const expectedReports = [];
      for (let index = 0; index < 2; index += 1) {
        const checklist = LABELS.map(label => ({ label, done: false }));
        const { id } = await organization.createReport(system.id, { checklist });
        expectedReports.push({ id, status: 'open', findings: '', checklist, photos: [] });
      }
      const run = await startRun(stack.serverUrl, user);
      try {
        for (const step of steps) {
          const expected = expectedReports[step.reportIndex];
          if (!expected) await PHONE_STEPS[step.type](run, step);
          else if (expected.status === 'open') await REPORT_STEPS[step.type](run, expected, step);
        }
        await drainOutbox(run);

        // Retry also repeats a rejected entry, which would hide a write that was sent out of order.
        expect(run.phone.network.requests.filter(({ status }) => status === 409)).toEqual([]);
        for (const expected of expectedReports) {
          expect(await readPlatformReport(organization.platform, expected.id)).toEqual(expected);
          const stored = await readStoredReport(run.session, expected.id);
          expect({ ...stored, photos: stored.photos.map(photo => photo.caption) }).toMatchObject(
            expected,
          );
        }
      } finally {
        run.phone.terminateApp();
        await organization.platform.requestJson('DELETE', `/platform/systems/${system.id}`);
      }
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
