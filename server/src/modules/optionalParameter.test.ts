import { expect, it } from 'vitest';
import { createReportFixture, uploadDocument } from '../testing/recordFactory.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();

it.each(['/reports?status=&type=&systemId=&cursor=', '/sync?cursor='])(
  'ignores the empty query parameters of %s',
  async path => {
    const { viewerClient } = await createReportFixture(server);

    expect((await viewerClient.get(path)).body.items).toHaveLength(1);
  },
);

it('ignores the empty createdAt field of a document', async () => {
  const { platformClient, system } = await createReportFixture(server);

  const response = await uploadDocument(platformClient, 'D-1', {
    systemId: system.id,
    createdAt: '',
  });

  expect(response.status).toBe(200);
});
