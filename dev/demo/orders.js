const CATALOGUE = {
  bags: ['Bin bags 50 L', 'roll'],
  bigBags: ['Bin bags 110 L', 'roll'],
  descaler: ['Descaler 1 L', 'bottle'],
  floor: ['Floor cleaner 5 L', 'can'],
  glass: ['Glass cleaner 750 ml', 'spray'],
  disinfectant: ['Disinfectant 750 ml', 'spray'],
  degreaser: ['Kitchen degreaser 5 L', 'can'],
  soap: ['Hand soap 5 L', 'can'],
  towels: ['Paper towels', 'case'],
  paper: ['Toilet paper', 'case'],
  cloths: ['Microfibre cloths', 'pack'],
  mops: ['Flat mop heads', 'pack'],
  gloves: ['Nitrile gloves, medium', 'box'],
  bigGloves: ['Nitrile gloves, large', 'box'],
  vacuum: ['Vacuum bags', 'pack'],
  pads: ['Scouring pads', 'pack'],
};

const ORDERS = [
  [-34, 'maria', 'Corn Exchange', { floor: 2, mops: 1 }, 'delivered'],
  [-27, 'awa', 'Linden Clinic', { disinfectant: 6, gloves: 2 }, 'delivered'],
  [-20, 'ines', 'Riverside Hotel', { glass: 4, cloths: 2 }, 'delivered'],
  [-13, 'awa', 'Harbour Point', { bags: 4, vacuum: 1, cloths: 2 }, 'delivered'],
  [
    -9,
    'lena',
    'Maple School',
    { degreaser: 2, pads: 3, bigBags: 5 },
    'delivered',
  ],
  [-6, 'awa', 'Maple School', { floor: 6 }, 'rejected'],
  [
    -3,
    'tom',
    'Harbour Point',
    { paper: 3, towels: 2, soap: 1, bags: 2 },
    'approved',
  ],
  [-3, 'pavel', 'Foundry Studios', { bags: 6, vacuum: 2 }, 'approved'],
  [-2, 'awa', 'Linden Clinic', { disinfectant: 4, towels: 1 }, 'approved'],
  [-1, 'jo', 'Central Depot', { floor: 1 }, 'pending'],
  [
    -1,
    'rita',
    'Riverside Hotel',
    { degreaser: 1, gloves: 2, pads: 2 },
    'pending',
  ],
  [
    0,
    'tom',
    'Linden Clinic',
    { bigGloves: 3, disinfectant: 2 },
    'pending',
    'The last box of gloves is open.',
  ],
  [0, 'awa', 'Harbour Point', { bags: 4, descaler: 2 }, 'pending'],
];

export const addOrders = async ({
  create,
  edit,
  at,
  people,
  placeOf,
  random,
}) => {
  const { elise, karim, sofia } = people;
  const itemIds = {};
  for (const [key, [name, unit]] of Object.entries(CATALOGUE)) {
    const item = await create(elise, at(-62, '11:00'), 'catalogue-items', {
      name,
      unit,
    });
    itemIds[key] = item.id;
  }

  for (const [days, name, site, quantities, status, note] of ORDERS) {
    const around = (after, hour) =>
      at(days + after, `${hour}:${random.between(10, 59)}`);
    const requester = people[name];
    const { id } = await create(requester, around(0, '08'), 'orders', {
      siteId: placeOf(site).siteId,
      lines: Object.entries(quantities).map(([key, qty]) => ({
        itemId: itemIds[key],
        qty,
      })),
      note,
    });
    if (status === 'pending') continue;

    const supervisor = requester.teamId === karim.teamId ? karim : sofia;
    const decision =
      status === 'rejected'
        ? { status, rejectReason: 'Four cans are in the caretaker’s store.' }
        : { status: 'approved' };
    await edit(supervisor, around(0, '13'), 'orders', id, decision);
    if (status === 'delivered')
      await edit(elise, around(2, '10'), 'orders', id, { status });
  }
  return {};
};
