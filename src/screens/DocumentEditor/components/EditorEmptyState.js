import { EmptyState } from '../../../components/common';

const MESSAGES_BY_TYPE = {
  purchaseOrder: 'Add the materials that you want to order.',
  deliveryNote: 'Add what is being delivered.',
  creditNote: 'Add what you are crediting, as positive amounts.',
  hourlyReport: 'Add the hours you tracked, and any materials used.',
};

export const EditorEmptyState = ({ type }) => (
  <EmptyState
    compact
    illustration={type === 'hourlyReport' ? 'time' : 'documents'}
    title="No lines yet"
    message={
      MESSAGES_BY_TYPE[type] ??
      'Add work and materials from your catalog, or type your own.'
    }
  />
);
