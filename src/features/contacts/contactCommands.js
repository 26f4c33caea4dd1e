const defineArchiveCommand = ({ action, label }) => ({
  entityType: 'contact',
  describe: ({ record }) => `${label} ${record?.name ?? 'contact'}`,
  buildRequest: ({ record }) => ({
    method: 'post',
    url: `/contacts/${record.id}/${action}`,
  }),
  getEffects: ({ recordId, payload }) => [
    {
      entityType: 'contact',
      id: recordId,
      update: () => ({ archivedAt: payload.archivedAt }),
    },
  ],
});

/** The payload is `{archivedAt}`, shown until the server confirms the command. */
export const contactCommands = {
  archiveContact: defineArchiveCommand({ action: 'archive', label: 'Archive' }),
  restoreContact: defineArchiveCommand({ action: 'restore', label: 'Restore' }),
};
