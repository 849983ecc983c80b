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

const TRANSLATIONS = {
  'Harbour Point': [
    {
      language: 'fr',
      text: 'Porte latérale sur Rope Lane, code 4821. Les clés sont à l’accueil. Le local de ménage est à côté des ascenseurs, au 2e étage.',
    },
    {
      language: 'pt',
      text: 'Porta lateral na Rope Lane, código 4821. As chaves estão na receção. O armário da limpeza fica junto aos elevadores, no piso 2.',
    },
    {
      language: 'ar',
      text: 'الباب الجانبي في Rope Lane، الرمز 4821. المفاتيح في مكتب الاستقبال. خزانة أدوات التنظيف بجانب المصاعد في الطابق 2.',
    },
  ],
  'Corn Exchange': [
    {
      language: 'ar',
      text: 'صندوق المفاتيح على يسار الباب الرئيسي، الرمز 1907. يجب إيقاف جهاز الإنذار خلال 30 ثانية.',
    },
  ],
};

const SCENES = { 'Harbour Point': ['keypad', 'supplies', 'bins'] };

/** Changes a door code, which outdates its translation. Only Maria has opened the change. */
export const changeInstructions = async ({
  create,
  edit,
  at,
  people,
  placeOf,
}) => {
  const { siteId } = placeOf('Corn Exchange');
  const { revision } = await edit(
    people.karim,
    at(-1, '15:00'),
    'site-instructions',
    siteId,
    {
      text: INSTRUCTIONS['Corn Exchange'].replace('1907', '2613'),
    },
  );
  await create(people.maria, at(-1, '17:20'), 'instruction-reads', {
    siteId,
    revision,
  });
};

export const addInstructions = async demo => {
  const { create, withPictures, at, people, placeOf } = demo;
  for (const [site, text] of Object.entries(INSTRUCTIONS)) {
    const { siteId } = placeOf(site, '');
    const scenes = SCENES[site] ?? [];
    await withPictures(people.elise, 'instructions', scenes, photoIds =>
      create(people.elise, at(-60, '11:00'), 'site-instructions', {
        siteId,
        text,
        photoIds,
        translations: TRANSLATIONS[site],
      }),
    );
  }
};
