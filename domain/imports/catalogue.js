import { createCatalogueItem, editCatalogueItem } from '../orders/catalogue.js';
import { createAgreement, lookupBy, onlyMatch } from './matching.js';

const createRowSaver = ({ records, create, update }) => {
  const items = lookupBy(records.all('catalogue-items'), 'name');
  const agree = createAgreement();

  return ({ item: name, unit }) => {
    if (items.find(name).length === 0)
      items.add(create(createCatalogueItem, { name, unit }));
    const { id } = onlyMatch(items.find(name), 'item');
    agree(id, { unit });
    update(editCatalogueItem, records.get('catalogue-items', id), { unit });
  };
};

export const catalogue = {
  readEntities: ['catalogue-items'],
  mainEntities: ['catalogue-items'],
  columnOfField: { 'catalogue-items.name': 'item' },
  createRowSaver,
};
