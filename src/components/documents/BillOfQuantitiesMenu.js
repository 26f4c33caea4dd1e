import { useDispatch } from 'react-redux';
import { shareBillOfQuantities } from '../../features/documents/documentFileThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionMenu } from '../modals';

export const BillOfQuantitiesMenu = ({ document, onClose }) => {
  const dispatch = useDispatch();
  const sharePdf = useAsyncAction(hasPrices =>
    dispatch(shareBillOfQuantities(document, { hasPrices })),
  );
  return (
    <ActionMenu
      title="Bill of quantities"
      subtitle="Share it as a PDF"
      actions={[
        {
          icon: 'request-quote',
          label: 'With prices',
          subtitle: 'Quantities, unit prices and group totals',
          onPress: () => sharePdf(true),
        },
        {
          icon: 'format-list-numbered',
          label: 'Without prices',
          subtitle: 'For the crew, or for a subcontractor to fill in',
          onPress: () => sharePdf(false),
        },
      ]}
      onClose={onClose}
    />
  );
};
