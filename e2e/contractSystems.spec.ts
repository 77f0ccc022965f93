import { expect } from '@playwright/test';
import { describeEachServer } from './contract/fixtures';

describeEachServer(test => {
  test("lists the organization's systems with their statuses", async ({ viewer }) => {
    const { body } = await viewer.sendRequest('GET', '/systems');

    expect(Object.fromEntries(body.items.map(system => [system.id, system.status]))).toEqual({
      'S-100': 'ok',
      'S-101': 'warning',
      'S-102': 'ok',
      'S-103': 'alarm',
      'S-104': 'ok',
      'S-105': 'ok',
      'S-106': 'offline',
      'S-107': 'ok',
    });
  });

  test('returns a system with its components', async ({ viewer }) => {
    const { body } = await viewer.sendRequest('GET', '/systems/S-100');

    expect(body).toMatchObject({ name: 'Main pool', qrCode: 'sys:S-100', openReportCount: 2 });
    expect(body.components).toHaveLength(6);
  });

  test('marks a silent point of a live system as stale', async ({ viewer }) => {
    const { body } = await viewer.sendRequest('GET', '/systems/S-104/points');

    expect(body.items.filter(point => point.isStale)).toMatchObject([{ id: 'S-104-oxygen' }]);
  });

  for (const path of ['/systems', '/systems/S-100/points', '/reports?systemId=S-100']) {
    test(`lists the same items on /platform${path}`, async ({ viewer, platform }) => {
      const expectedIds = (await viewer.sendRequest('GET', path)).body.items.map(item => item.id);

      const { body } = await platform.sendRequest('GET', `/platform${path}`);

      expect(body.items.map(item => item.id)).toEqual(expectedIds);
    });
  }

  for (const [path, code] of [
    ['/systems/S-200', 'system_not_found'],
    ['/systems/S-200/points', 'system_not_found'],
    ['/systems/S-200/alarms', 'system_not_found'],
    ['/systems/S-200/documents', 'system_not_found'],
    ['/systems/S-200/datasheet', 'system_not_found'],
    ['/points/S-200-ph/readings', 'point_not_found'],
    ['/documents/S-200-manual/file', 'document_not_found'],
  ]) {
    test(`returns 404 for another organization's ${path}`, async ({ viewer }) => {
      expect(await viewer.sendRequest('GET', path)).toMatchObject({ status: 404, body: { code } });
    });
  }

  for (const range of ['1h', '24h', '7d']) {
    test(`returns 1 to 400 buckets for the range ${range}`, async ({ viewer }) => {
      const { body } = await viewer.sendRequest('GET', `/points/S-100-ph/readings?range=${range}`);

      expect(body.buckets.length).toBeGreaterThan(0);
      expect(body.buckets.length).toBeLessThanOrEqual(400);
    });
  }

  test('rejects the reading of an unknown point', async ({ platform }) => {
    const readings = [{ pointId: 'unknown', ts: new Date().toISOString(), value: 1 }];

    const { body } = await platform.sendRequest('POST', '/platform/readings', { readings });

    expect(body.rejectedReadings).toEqual([{ index: 0, code: 'unknown_point' }]);
  });

  test('omits a silent point from the sensor values', async ({ viewer }) => {
    const { lastSeenAt } = (await viewer.sendRequest('GET', '/systems/S-104')).body;

    const { body } = await viewer.sendRequest(
      'GET',
      `/systems/S-104/sensor-values?at=${lastSeenAt}`,
    );

    expect(body.items.map(item => item.pointId).sort()).toEqual(['S-104-ph', 'S-104-temperature']);
  });

  test('records who acknowledged an alarm', async ({ technician }) => {
    const [alarm] = (await technician.sendRequest('GET', '/systems/S-103/alarms')).body.items;

    const { body } = await technician.sendRequest('POST', `/alarms/${alarm.id}/acknowledge`);

    expect(body).toMatchObject({ limitValue: 9.5, endedAt: null, acknowledgedBy: 'Alex Morgan' });
  });

  test('serves a document with its listed size and attachmentRef', async ({ viewer }) => {
    const [document] = (await viewer.sendRequest('GET', '/systems/S-100/documents')).body.items;

    const { headers, body } = await viewer.sendRequest('GET', `/documents/${document.id}/file`);

    expect(headers.get('ETag')).toBe(`"${document.attachmentRef}"`);
    expect(headers.get('Content-Length')).toBe(String(document.sizeBytes));
    expect(body).toHaveLength(document.sizeBytes);
  });

  test('generates the datasheet as a PDF', async ({ viewer }) => {
    const { body } = await viewer.sendRequest('GET', '/systems/S-100/datasheet');

    expect(body.toString('latin1', 0, 5)).toBe('%PDF-');
  });

  test('syncs every open report and the three latest finished ones', async ({ viewer }) => {
    const { body } = await viewer.sendRequest('GET', '/sync');

    const { reports } = body.items.find(item => item.system.id === 'S-100');
    expect(reports.map(report => report.status).sort()).toEqual([
      'closed',
      'closed',
      'closed',
      'open',
      'open',
    ]);
  });
});
