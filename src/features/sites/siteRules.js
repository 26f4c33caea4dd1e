import { formatAddress } from '../contacts/contactRules';

export const COORDINATE_DECIMALS = 6;

/** @returns {Omit<import('../../services/api/schema').SiteInput, 'version'>} */
export const buildSite = fields => ({
  contactId: null,
  name: '',
  lat: null,
  lng: null,
  photoUrls: [],
  isArchived: false,
  ...fields,
  address: { street: '', zip: '', city: '', country: '', ...fields?.address },
});

export const hasPin = site => site.lat !== null && site.lng !== null;

/** Uses decimal points in every locale, as maps apps do. Empty without a pin. */
export const formatPin = site =>
  hasPin(site)
    ? [site.lat, site.lng]
        .map(degrees => Number(degrees.toFixed(COORDINATE_DECIMALS)))
        .join(', ')
    : '';

/** Empty if the address has nothing but a country. */
export const formatSiteAddress = (site, homeCountry) =>
  formatAddress(site.address) && formatAddress(site.address, homeCountry);
