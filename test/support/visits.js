/** The field `name` of each visit that `person` reads between the dates `from` and `to`. */
export const listVisitField = async (person, name, from, to = from) =>
  (await person.read(`/visits?from=${from}&to=${to}`)).items.map(
    visit => visit[name],
  );

/** The bodies of the notifications of `person` that have the code `code`. */
export const listNoticeBodies = async (person, code) =>
  (await person.list('notifications'))
    .filter(notification => notification.code === code)
    .map(({ body }) => body);
