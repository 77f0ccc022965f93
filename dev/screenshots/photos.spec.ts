import { randomUUID } from 'node:crypto';
import { getButton } from '../../e2e/support/locators';
import { createApiClient, createFileForm } from '../demo/apiClient';
import { DEMO_LOGINS } from '../demo/logins';
import { renderScenePhoto } from '../demo/photos';
import { signIn } from '../demo/signIn';
import { formatTimestamp } from '../demo/time';
import { test } from './support/fixtures';
import { openReport, pressButton } from './support/navigation';

test('each upload state', async ({ app, page, phone, organization, captureState }) => {
  const report = await organization.createReport((await organization.createSystem()).id);
  await phone.signIn(await organization.createUser());
  await openReport(app, report.title);
  await phone.setState({ networkMode: 'offline' });
  await pressButton(app, 'Add photo');
  await pressButton(app, 'Camera');
  await pressButton(page, 'Allow');
  for (const name of ['Take photo', /^Next/, /^Attach/]) await pressButton(app, name);
  await captureState('pending', getButton(app, 'Photo 1, pending'));

  await phone.setState({ networkMode: 'slow', slowLink: { latencyMs: 0, bytesPerSecond: 4000 } });
  await captureState('uploading', getButton(app, 'Photo 1, uploading'));

  await phone.injectFault({ method: 'POST', path: /photos$/, fault: 500, count: 4 });
  await phone.setState({ networkMode: 'online' });
  // The three retries take longer than the action timeout.
  await getButton(app, 'Photo 1, upload failed').waitFor({ timeout: 0 });
  await captureState('failed', getButton(app, 'Retry'));

  await pressButton(app, /^Photo 1/);
  await captureState('viewer-failed', '1 of 1');

  await pressButton(app, 'Retry');
  await pressButton(app, 'Back');
  await captureState('uploaded', getButton(app, 'Photo 1, uploaded'));
});

test('the viewer', async ({ app, page, phone, captureState }) => {
  const photo = app.getByRole('img', { name: 'Photo 2 of 3' });
  await phone.signIn(DEMO_LOGINS.technician);
  await openReport(app, 'Acid pump loses prime');
  await pressButton(app, /^Photo 2/);
  await captureState('viewer', photo);

  await photo.hover();
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 5 });
  await captureState('viewer-swipe', app.getByRole('heading', { name: '2 of 3' }));

  await page.mouse.up();
  await pressButton(app, 'Back');
  await pressButton(app, /^Photo 2/);
  await photo.dblclick();
  await captureState('viewer-zoom', photo);

  await pressButton(app, 'Remove photo');
  await captureState('remove-confirmation', 'Remove this photo?');
});

test('a full report', async ({ app, phone, stack, organization, captureState }) => {
  const report = await organization.createReport((await organization.createSystem()).id);
  const user = await organization.createUser();
  const tokens = await signIn(stack.serverUrl, user);
  const technician = createApiClient(stack.serverUrl, tokens.access_token);
  for (let index = 0; index < 50; index++) {
    const fields = { id: randomUUID(), takenAt: formatTimestamp() };
    const form = createFileForm(fields, await renderScenePhoto(index, 240), 'image/jpeg');
    await technician.requestJson('POST', `/reports/${report.id}/photos`, form);
  }
  await phone.signIn(user);
  await openReport(app, report.title);
  await getButton(app, /^Photo 50/)
    .locator('img')
    .waitFor({ state: 'attached' });
  await captureState('fifty-photos', getButton(app, /^Photo 50/));
});
