import { exhaustRetries, queuePhoto, readOutbox } from '../../../dev/testing/outbox';
import { findServerReport } from '../../../dev/testing/serverReports';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { readStoredReport } from '../../../dev/testing/storedData';
import { waitUntil } from '../../../dev/testing/waitUntil';

const NEW_REPORT = { system: { id: 'S-100', name: 'Main pool' }, type: 'service', title: 'Visit' };

async function removeFirstPhoto(session) {
  const [photo] = (await readStoredReport(session, 'R-1')).photos;
  await session.reportEditor.removePhoto('R-1', photo.id);
}

describe('a newer write', () => {
  it('replaces a failed change to the same checklist item', async () => {
    const { phone, server, session } = await startSyncedServices();
    const [{ label }] = findServerReport(server, 'R-1').checklist;
    phone.network.injectFault({ method: 'PATCH', fault: 'lostResponse', count: 4 });
    await session.reportEditor.setChecklistItem('R-1', { label, done: true });
    await exhaustRetries(session);

    await session.reportEditor.setChecklistItem('R-1', { label, done: false });
    await session.outbox.sendNow();

    expect(findServerReport(server, 'R-1').checklist[0].done).toBe(false);
    expect(await readOutbox(session)).toEqual([]);
  });

  it('replaces an upload that fails after its photo was removed', async () => {
    const { phone, session } = await startSyncedServices();
    phone.network.injectFault({ method: 'POST', path: /photos/, fault: 500 });
    await queuePhoto(phone, session, 'R-1', 'valve');
    await session.outbox.sendNow();

    await removeFirstPhoto(session);
    await exhaustRetries(session);

    expect(await readOutbox(session)).toEqual([]);
  });

  it('is not sent when it removes a photo that the server rejected', async () => {
    const { phone, server, session } = await startSyncedServices();
    findServerReport(server, 'R-1').status = 'submitted';
    await queuePhoto(phone, session, 'R-1', 'valve');
    await session.outbox.sendNow();

    await removeFirstPhoto(session);

    expect(await readOutbox(session)).toEqual([]);
  });
});

describe('an undone checklist change', () => {
  async function setFirstItem({ server, session }, doneValues) {
    const [{ label }] = findServerReport(server, 'R-1').checklist;
    for (const done of doneValues) {
      await session.reportEditor.setChecklistItem('R-1', { label, done });
    }
  }

  async function reconnectAndSend({ phone, session }) {
    phone.setState({ networkMode: 'online' });
    await waitUntil(async () => expect(await readOutbox(session)).toEqual([]));
  }

  it.each([[[true, false]], [[true, true, false]], [[true, false, false]]])(
    "keeps a colleague's tick after the offline values %j",
    async doneValues => {
      const app = await startSyncedServices('offline');
      await setFirstItem(app, doneValues);
      findServerReport(app.server, 'R-1').checklist[0].done = true;

      await reconnectAndSend(app);

      expect(findServerReport(app.server, 'R-1').checklist[0].done).toBe(true);
    },
  );

  it('restores the value of a failed write that it had replaced', async () => {
    const app = await startSyncedServices();
    app.phone.network.injectFault({ method: 'PATCH', fault: 500, count: 4 });
    await setFirstItem(app, [true]);
    await exhaustRetries(app.session);
    app.phone.setState({ networkMode: 'offline' });
    await setFirstItem(app, [false, true]);

    await reconnectAndSend(app);

    expect(findServerReport(app.server, 'R-1').checklist[0].done).toBe(true);
  });
});

describe('deleting a report', () => {
  it('first sends the failed edits that emptied it', async () => {
    const { phone, server, session } = await startSyncedServices();
    const reportId = await session.reportEditor.startReport(NEW_REPORT);
    await session.reportEditor.editFindings(reportId, 'a', '');
    await session.outbox.sendNow();
    phone.network.injectFault({ method: 'PATCH', fault: 500, count: 4 });
    await session.reportEditor.editFindings(reportId, '', 'a');
    await exhaustRetries(session);
    const serverReport = findServerReport(server, reportId);

    await session.reportEditor.deleteReport(reportId);
    await session.outbox.sendNow();

    expect(serverReport.findings).toBe('');
    expect(findServerReport(server, reportId)).toBeUndefined();
  });

  it('reaches the server when the response to its creation was lost', async () => {
    const { phone, server, session } = await startSyncedServices();
    phone.network.injectFault({ method: 'POST', fault: 'lostResponse', count: 4 });
    const reportId = await session.reportEditor.startReport(NEW_REPORT);
    await exhaustRetries(session);

    await session.reportEditor.deleteReport(reportId);
    await session.outbox.sendNow();

    expect(findServerReport(server, reportId)).toBeUndefined();
    expect(await readOutbox(session)).toEqual([]);
  });

  it('queues nothing when the server rejected its creation', async () => {
    const { phone, session } = await startSyncedServices();
    phone.network.injectFault({ method: 'POST', fault: 404, body: { code: 'system_not_found' } });
    const reportId = await session.reportEditor.startReport(NEW_REPORT);
    await session.outbox.sendNow();
    phone.setState({ networkMode: 'offline' });

    await session.reportEditor.deleteReport(reportId);

    expect(await readOutbox(session)).toEqual([]);
    expect(await readStoredReport(session, reportId)).toBeUndefined();
  });
});
