/** Adds a disabled user with a pending deletion request. */
export const addDeletionRequest = async ({ create, edit, at, people }) => {
  const manager = people.elise;
  const { id: userId } = await create(manager, at(-50, '09:00'), 'users', {
    login: 'h.lambert',
    displayName: 'Hugo Lambert',
    role: 'agent',
  });
  await edit(manager, at(-6, '17:00'), 'users', userId, { active: false });
  await create(manager, at(-2, '10:30'), 'deletion-requests', { userId });
};
