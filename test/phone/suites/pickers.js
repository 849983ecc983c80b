import { getPickerTimestamp } from '../native/system.js';
import * as app from '../support/app.js';
import { isIos, phone } from '../support/phone.js';

const confirmPicker = async (label, wallClock) => {
  phone.selectedWallClock = wallClock;
  await app.pressControl(new RegExp(`^${label}:`));
  if (!isIos) return;
  const picker = await app.findNativeView('RNDateTimePicker');
  await app.fireEvent(picker, 'change', {
    nativeEvent: { timestamp: getPickerTimestamp(wallClock, picker.props) },
  });
  await app.pressControl('Done');
};

const cancelPicker = async label => {
  phone.selectedWallClock = null;
  await app.pressControl(new RegExp(`^${label}:`));
  if (!isIos) return;
  await app.findNativeView('RNDateTimePicker');
  await app.pressControl('Close');
};

let agent;

beforeEach(async () => {
  ({ agent } = await app.installApp('supervisor'));
  await app.openLink(`appointments/form?agentId=${agent.id}`);
  await confirmPicker('Time', '2001-01-10T23:45');
});

test('cancelling a picker keeps the previous value', async () => {
  await cancelPicker('Time');
  await app.findRole('button', 'Time: 23:45');
});

test('the picked date and time are saved in the company’s time zone', async () => {
  await confirmPicker('Date', '2027-03-29T00:05');
  await app.pressControl(/^(Save|Schedule)/);
  expect(await agent.list('appointments')).toMatchObject([
    { at: '2027-03-29T21:45:00.000Z' },
  ]);
});
