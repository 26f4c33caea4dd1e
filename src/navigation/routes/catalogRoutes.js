import { ProductEditScreen } from '../../screens/Catalog/ProductEditScreen';

export const catalogRoutes = {
  ProductEdit: ProductEditScreen,
};
