const INSTRUCTIONS = {
  'Harbour Point':
    'Side door on Rope Lane, code 4821. Keys are at the front desk. The cleaning cupboard is beside the lifts on floor 2.',
  'Linden Clinic':
    'Ring at the staff entrance and sign the visitors’ book. Yellow bins hold clinical waste: leave them to the nurses.',
  'Maple School':
    'Wear your badge at all times. The caretaker opens the gym. No machine on the wooden floor.',
  'Corn Exchange':
    'Key box to the left of the main door, code 1907. Switch the alarm off within 30 seconds.',
  'Central Depot':
    'Show your badge at the gatehouse. A high-visibility vest and safety shoes are required in the loading bay.',
  'Town Library':
    'Enter by the garden gate after closing. Leave books where they lie, and set the alarm when you go.',
  'Riverside Hotel':
    'Use the service entrance and the goods lift. No vacuuming before 07:00.',
};

export const addInstructions = async ({ create, at, people, placeOf }) => {
  for (const [site, text] of Object.entries(INSTRUCTIONS)) {
    const { siteId } = placeOf(site, '');
    await create(people.elise, at(-60, '11:00'), 'site-instructions', {
      siteId,
      text,
    });
  }
};
