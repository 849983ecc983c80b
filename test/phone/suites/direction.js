import { screen } from '@testing-library/react-native/pure';
import { randomUUID } from 'node:crypto';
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

test('in Arabic, the photo viewer has its first photo on the right', async () => {
  const { agent } = await app.installApp();
  const photoIds = [randomUUID(), randomUUID()];
  const report = await agent.create('reports', { title: 'Leak', photoIds });
  await agent.edit('users', agent.id, { locale: 'ar' });
  await app.openLink(`reports/${report.id}`);

  await app.pressControl('فتح الصورة 1');

  await app.findText(/1 من 2/);
  const { imageUrls, index } = screen.UNSAFE_getByProps({
    saveToLocalByLongPress: false,
  }).props;
  expect(imageUrls.map(({ props }) => props.id)).toEqual([
    photoIds[1],
    photoIds[0],
  ]);
  expect(index).toBe(1);
});
