import { expect, test } from 'vitest';
import { addArrivals } from '../../src/Screens/Orders/selectors.js';

const PENDING_LIST = { status: 'pending', userId: 'karim' };

const buildOrder = (id, fields) => ({
  id,
  status: 'pending',
  requesterId: 'awa',
  ...fields,
});

test('an order that arrives goes below those already listed', () => {
  const orders = [buildOrder('new'), buildOrder('old')];
  expect(addArrivals(['old'], orders, PENDING_LIST)).toEqual(['old', 'new']);
});

test('the user’s own new order goes first', () => {
  const orders = [
    buildOrder('own', { requesterId: 'karim' }),
    buildOrder('old'),
  ];
  expect(addArrivals(['old'], orders, PENDING_LIST)).toEqual(['own', 'old']);
});

test('an order that someone decides stays listed, and other statuses stay out', () => {
  const orders = ['old', 'other'].map(id =>
    buildOrder(id, { status: 'approved' }),
  );
  expect(addArrivals(['old'], orders, PENDING_LIST)).toEqual(['old']);
});
