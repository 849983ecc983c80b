import { screen } from '@testing-library/react-native/pure';
import * as app from '../support/app.js';
import { findNativeViolations } from '../support/nativeViolations.js';

/** The `direction` style that `element` inherits. */
const getDirection = element => {
  const { StyleSheet } = require('react-native');
  return (
    StyleSheet.flatten(element.props.style)?.direction ??
    getDirection(element.parent)
  );
};

test('a change to Arabic mirrors an open form and keeps its draft', async () => {
  const { agent } = await app.installApp();
  await app.openLink('reports/form');
  await app.typeText('Title', 'Room ١٢');
  expect(getDirection(await app.findField('Title'))).toBe('ltr');

  await agent.edit('users', agent.id, { locale: 'ar' });

  const field = await app.findField('العنوان');
  expect(getDirection(field)).toBe('rtl');
  expect(field.props.value).toBe('Room 12');
  expect(findNativeViolations(screen.toJSON())).toEqual([]);
});
