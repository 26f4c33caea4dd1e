import { OpeningReceivableScreen } from '../../screens/Payments/OpeningReceivableScreen';
import { PaymentsScreen } from '../../screens/Payments/PaymentsScreen';

export const paymentRoutes = {
  OpeningReceivable: OpeningReceivableScreen,
  Payments: PaymentsScreen,
};
