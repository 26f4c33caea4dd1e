import { defineArchiveCommand } from '../records/archiveCommands';

export const productCommands = {
  archiveProduct: defineArchiveCommand('product', 'archive'),
  restoreProduct: defineArchiveCommand('product', 'restore'),
};
