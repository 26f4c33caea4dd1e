import { defineArchiveCommand } from '../records/archiveCommands';

export const siteCommands = {
  archiveSite: defineArchiveCommand('site', 'archive'),
  restoreSite: defineArchiveCommand('site', 'restore'),
  // The payload is `{added, removed}`, two lists of media URLs.
  changeSitePhotos: {
    entityType: 'site',
    restoresRecord: true,
    describe: ({ payload }) =>
      payload.added.length > 0 ? 'Add photos' : 'Delete photo',
    buildRequest: ({ record, payload }) => ({
      method: 'post',
      url: `/sites/${record.id}/photos`,
      data: payload,
    }),
    getEffects: ({ recordId, payload }) => [
      {
        entityType: 'site',
        id: recordId,
        update: site => ({
          photoUrls: [...new Set([...site.photoUrls, ...payload.added])].filter(
            url => !payload.removed.includes(url),
          ),
        }),
      },
    ],
  },
};
