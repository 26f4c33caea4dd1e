export const revokeOtherSessions = async api => {
  const { items } = await api.get('/sessions');
  for (const { id } of items.filter(({ isCurrent }) => !isCurrent)) {
    await api.delete(`/sessions/${id}`);
  }
};
