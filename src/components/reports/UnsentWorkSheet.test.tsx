import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/controls';
import { openReportList } from '../../../dev/testing/reportScreens';

it.each([
  ['Retry', 'Alex Morgan'],
  ['Discard', null],
])('resolves a refused acknowledgement with %s', async (buttonName, expectedName) => {
  const { phone, server, session } = await openReportList();
  const alarm = server.data.alarms.find(({ endedAt }) => endedAt === null);
  const body = { code: 'role_forbidden' };
  phone.network.injectFault({ path: /acknowledge/, fault: 403, count: 1, body });
  await session.outbox.acknowledgeAlarm(alarm);
  await pressControl('1 item could not be sent');
  await screen.findByText(/^Outlet pH above 9.5/);

  await pressControl(buttonName);

  await screen.findByText('Nothing is waiting to be sent');
  expect(alarm.acknowledgedBy).toBe(expectedName);
});
