import { screen, within } from '@testing-library/react-native/pure';
import { AccessibilityInfo } from 'react-native';
import * as app from '../support/app.js';
import { createCheck, createOrder } from '../support/company.js';
import { waitFor } from '../support/eventLoop.js';
import { phone } from '../support/phone.js';

const listModals = () => screen.UNSAFE_queryAllByType('Modal');

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

describe('a form sheet', () => {
  beforeEach(async () => {
    const order = await createOrder(await app.installApp('supervisor'));
    await app.openLink(`orders/${order.id}`);
    await app.pressControl('Reject');
    await app.findField('Write a reason');
  });

  test('closes on Back if it is unchanged', async () => {
    await app.pressBackButton();
    await waitFor(() => expect(listModals().length).toBe(0));
  });

  test('asks on Back before discarding its text', async () => {
    await app.typeText('Write a reason', 'Delivered last week');
    await app.pressBackButton();
    await app.findText('Discard what you entered?');
    screen.getByDisplayValue('Delivered last week');
    await app.pressControl('Discard');
    expect(listModals().length).toBe(0);
  });

  test('makes room for the keyboard', async () => {
    await app.act(() => phone.showKeyboard(312));
    const spacers = listModals()[0].findAll(
      ({ type, props }) => type === 'View' && props.style?.height === 312,
    );
    expect(spacers.length).toBe(1);
  });

  test('has a screen reader speak its title, then a field’s error', async () => {
    const confirmButton = within(listModals()[0]).getAllByRole('button').at(-1);
    await app.fireEvent(confirmButton, 'press');
    expect(listAnnouncements()).toEqual([
      'Why reject this order?',
      'Give a reason. The requester will see it.',
    ]);
  });
});

test.each([390, 1366])(
  'at %i px, a stroke on the signature pad is saved',
  async width => {
    phone.windowWidth = width;
    const company = await app.installApp('supervisor');
    const check = await createCheck(company);
    await app.openLink(`quality/${check.id}`);
    await app.pressControl('Ask the client to sign');
    await app.typeText('Client’s name', 'Dana Lee');

    const { GestureDetector } = require('react-native-gesture-handler');
    const { handlers } = screen.UNSAFE_getAllByType(GestureDetector).at(-1)
      .props.gesture;
    await app.act(() => handlers.onBegin({ x: 10, y: 20 }));
    await app.act(() => handlers.onUpdate({ x: 90, y: 60 }));
    await app.pressControl('Sign');

    const { signature } = await company.supervisor.read(
      `/quality-checks/${check.id}`,
    );
    expect(signature.path).toBe('M10 20L10 20L90 60');
  },
);
