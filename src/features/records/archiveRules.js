export const isActive = record => !record.archivedAt;

export const isArchived = record => Boolean(record.archivedAt);
