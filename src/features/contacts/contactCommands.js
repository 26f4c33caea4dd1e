import { defineArchiveCommand } from '../records/archiveCommands';

export const contactCommands = {
  archiveContact: defineArchiveCommand('contact', 'archive'),
  restoreContact: defineArchiveCommand('contact', 'restore'),
};
