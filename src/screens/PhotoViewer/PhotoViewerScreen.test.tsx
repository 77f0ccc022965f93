import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { pressControl } from '../../../dev/testing/controls';
import { queuePhoto } from '../../../dev/testing/outbox';
import { openReport, openReportList } from '../../../dev/testing/reportScreens';
import { findServerReport } from '../../../dev/testing/serverReports';
import { listEntries, updateEntry } from '../../database/outboxRepository';
import { RETRIES_EXHAUSTED } from '../../services/outbox/ordering';

/** Opens R-3, with a fourth photo that has exhausted its retries. */
async function openReportWithFailedPhoto() {
  const app = await openReport('R-3');
  app.phone.setState({ networkMode: 'offline' });
  await queuePhoto(app.phone, app.session, 'R-3', 'Valve');
  await app.session.outbox.changeEntries(async transaction => {
    const [entry] = await listEntries(transaction);
    await updateEntry(transaction, entry.id, { isAttempted: true, failureCode: RETRIES_EXHAUSTED });
  });
  app.phone.setState({ networkMode: 'online' });
  return app;
}

it('opens on the pressed photo and shows the caption of the next one', async () => {
  const { serverReport } = await openReport('R-3');
  await pressControl(/^Photo 2,/);
  await screen.findByText('2 of 3');

  await pressControl('Next photo');

  await screen.findByText('3 of 3');
  expect(screen.getByText(serverReport.photos[2].caption)).toBeOnTheScreen();
});

it('shares the photo under a readable name', async () => {
  const { phone, serverReport } = await openReport('R-3');
  await pressControl(/^Photo 2,/);

  await pressControl('Share photo');

  await waitFor(() =>
    expect(phone.prompts.share.requests[0].files[0].name).toBe(
      `Photo 2 - ${serverReport.title}.jpg`,
    ),
  );
});

it('removes a photo after the confirmation, and shows its successor', async () => {
  const { serverReport } = await openReport('R-3');
  await pressControl(/^Photo 2,/);

  await pressControl('Remove photo');
  await pressControl('Remove');

  await screen.findByText('2 of 2');
  await waitFor(() =>
    expect(serverReport.photos.map(({ id }) => id)).toEqual(['R-3-P1', 'R-3-P3']),
  );
});

it('closes when the only photo is removed', async () => {
  const { phone, session } = await openReport('R-1');
  await queuePhoto(phone, session, 'R-1', 'Valve');
  await pressControl(/^Photo 1,/);

  await pressControl('Remove photo');
  await pressControl('Remove');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

it('offers no removal to a viewer', async () => {
  await openReport('R-3', { login: DEMO_LOGINS.viewer });

  await pressControl(/^Photo 1,/);

  await screen.findByRole('button', { name: 'Share photo' });
  expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
});

it('says that it shows the thumbnail while offline', async () => {
  const { phone } = await openReport('R-3');
  phone.setState({ networkMode: 'offline' });

  await pressControl(/^Photo 1,/);

  expect(await screen.findByText('Offline – showing a preview')).toBeOnTheScreen();
});

it('loads a photo that is not on the phone once the connection returns', async () => {
  const { phone, server } = await openReportList();
  phone.setState({ networkMode: 'offline' });
  await pressControl(new RegExp(`^${findServerReport(server, 'R-6').title},`));
  await screen.findByRole('button', { name: /^Photo 1,.*Not on this phone$/ });

  phone.setState({ networkMode: 'online' });

  await screen.findByRole('button', { name: /^Photo 1,.*uploaded$/ });
  await waitFor(() => expect(phone.disk.listFilePaths().join()).toContain('R-6-P1.jpg'));
});

describe('a failed photo', () => {
  it.each([
    ['grid', ['Retry']],
    ['viewer', ['Photo 4, Valve, upload failed', 'Retry']],
  ])('uploads on Retry in the %s', async (_location, buttonNames) => {
    const { serverReport } = await openReportWithFailedPhoto();

    for (const name of buttonNames) await pressControl(name);

    await waitFor(() => expect(serverReport.photos).toHaveLength(4));
  });

  it('can be removed to unblock a queued Submit', async () => {
    const { session, serverReport } = await openReportWithFailedPhoto();
    await session.reportEditor.submitReport('R-3', {});
    await pressControl(/^Photo 4,/);

    await pressControl('Remove photo');
    await pressControl('Remove');

    await waitFor(() => expect(serverReport.status).toBe('submitted'));
  });
});
