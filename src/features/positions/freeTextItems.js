export const isFreeTextItem = ({ kind, productId }) =>
  kind === 'item' && !productId;

/** Omits the description, which may hold the measurements or dates of one job. */
export const convertToProductFields = (item, defaultVatRate) => ({
  kind: item.productKind ?? 'service',
  name: item.text,
  sellPrice: item.unitPrice ?? '0',
  buyPrice: item.unitCost ?? '0',
  ...(item.unit && { sellUnit: item.unit }),
  ...(item.vatRate &&
    Number(item.vatRate) !== Number(defaultVatRate) && {
      vatRate: item.vatRate,
    }),
});

/** Makes `item` a line of `product`. Its price and discount stay as they are. */
export const linkToProduct = (item, product) => ({
  ...item,
  productId: product.id,
  productNumber: product.number,
  productKind: product.kind,
  isPriceManual: Number(item.unitPrice) !== Number(product.sellPrice),
  isDiscountManual: Number(item.discountPct) > 0,
  ...(product.kind === 'labor' && { unitLaborPrice: item.unitPrice }),
});
