/** Gives a company two catalogue items, and `order(person, fields)`, which asks for both. */
export const stockUp = async ({ manager, agent, site }) => {
  const add = (name, unit) => manager.create('catalogue-items', { name, unit });
  const bags = await add('Bin bags 50 L', 'roll');
  const descaler = await add('Descaler 1 L', 'bottle');
  const usual = {
    siteId: site.id,
    lines: [
      { itemId: bags.id, qty: 4 },
      { itemId: descaler.id, qty: 2 },
    ],
  };
  const order = (person = agent, fields) =>
    person.create('orders', { ...usual, ...fields });
  return { bags, descaler, usual, order };
};
