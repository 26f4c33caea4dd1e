import { ArchivedProductsScreen } from '../../screens/Catalog/ArchivedProductsScreen';
import { ProductEditScreen } from '../../screens/Catalog/ProductEditScreen';
import { PriceListEditScreen } from '../../screens/PriceLists/PriceListEditScreen';
import { PriceListsScreen } from '../../screens/PriceLists/PriceListsScreen';
import { ShowroomScreen } from '../../screens/Showroom/ShowroomScreen';

export const catalogRoutes = {
  ArchivedProducts: ArchivedProductsScreen,
  PriceListEdit: PriceListEditScreen,
  PriceLists: PriceListsScreen,
  ProductEdit: ProductEditScreen,
  Showroom: ShowroomScreen,
};
