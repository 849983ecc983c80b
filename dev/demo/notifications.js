/** Everyone has read what is more than a day old, but for their latest two. */
export const readOldNotifications = async studio => {
  const { context, people, now, at, callerOf, travelTo } = studio;
  travelTo(now);
  for (const person of Object.values(people)) {
    const { rows } = await context.pool.query(
      `select id from (
         select id, created_at from notifications where user_id = $1
         order by created_at desc offset 2) earlier
       where created_at < $2`,
      [person.id, at(-1, '12:00')],
    );
    const marks = rows.map(({ id }) => ({
      method: 'PATCH',
      path: `/notifications/${id}`,
      body: { read: true },
    }));
    await context.store.write(callerOf(person), marks);
  }
};
