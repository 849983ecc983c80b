const DAYS_EMPLOYED = 10;

// Site, sector and weekdays.
const ROUNDS = [
  ['Corn Exchange', '', [1, 3, 5]],
  ['Harbour Point', 'Washrooms', [2, 4, 6, 7]],
];

/** Plans a recent hire who uses the app in Arabic, and adds her rounds to `assignments`. */
export const addNewcomer = async demo => {
  const { create, edit, at, day, placeOf } = demo;
  const { elise, karim, samira } = demo.people;
  const hiredAt = at(-DAYS_EMPLOYED - 1, '10:00');
  const firstDay = day(-DAYS_EMPLOYED);

  await edit(samira, hiredAt, 'users', samira.id, { locale: 'ar' });
  await create(elise, hiredAt, 'work-contracts', {
    userId: samira.id,
    from: firstDay,
    weeklyMin: 14 * 60,
  });
  const assignments = [...demo.assignments];
  for (const [site, sector, weekdays] of ROUNDS) {
    const assignment = await create(karim, hiredAt, 'assignments', {
      ...placeOf(site, sector),
      agentIds: [samira.id],
      date: firstDay,
      start: '18:00',
      end: '20:00',
      weeklyRepeat: true,
      weekdays,
    });
    assignments.push(assignment);
  }
  return { assignments };
};
