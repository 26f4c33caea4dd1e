const NAME_LENGTH = 60;
const NAME_SUFFIX =
  ' Hausverwaltungsgesellschaft North and South Districts Limited';
const LARGE_AMOUNT = '1234567.89';
// Raises the totals of the demo documents to about a million.
const PRICE_FACTOR = 321;

const extendName = name => `${name}${NAME_SUFFIX}`.slice(0, NAME_LENGTH).trim();
const changeName = ({ name }) => ({ name: extendName(name) });
const raisePrice = price => price && (price * PRICE_FACTOR).toFixed(2);

const CHANGES_BY_COLLECTION = {
  company: changeName,
  contacts: changeName,
  sites: changeName,
  'price-lists': changeName,
  'sample-projects': changeName,
  products: product => ({
    ...changeName(product),
    sellPrice: raisePrice(product.sellPrice),
    buyPrice: raisePrice(product.buyPrice),
  }),
  bills: ({ description, lines: [line] }) => ({
    description: extendName(description),
    lines: [{ ...line, net: LARGE_AMOUNT, vat: '0', vatRate: '0' }],
  }),
};

/** Wraps `api`, so that the records saved through it get 60-character names and large amounts. */
export const createExtremeApi = api => ({
  ...api,
  put: (path, body) => {
    const [, collection] = path.split('/');
    const changes = CHANGES_BY_COLLECTION[collection]?.(body);
    return api.put(path, { ...body, ...changes });
  },
});
