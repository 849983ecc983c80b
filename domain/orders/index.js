import {
  catalogueItems,
  createCatalogueItem,
  editCatalogueItem,
} from './catalogue.js';
import {
  createOrder,
  decideOrder,
  deleteOrder,
  deliverOrder,
  orders,
} from './orders.js';

export const entities = [catalogueItems, orders];

export const commands = [
  createCatalogueItem,
  editCatalogueItem,
  createOrder,
  decideOrder,
  deliverOrder,
  deleteOrder,
];
