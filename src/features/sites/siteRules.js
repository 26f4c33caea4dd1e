import { formatAddress } from '../contacts/contactRules';

/** @returns {Omit<import('../../services/api/schema').SiteInput, 'version'>} */
export const buildSite = fields => ({
  contactId: null,
  name: '',
  lat: null,
  lng: null,
  photoUrls: [],
  ...fields,
  address: { street: '', zip: '', city: '', country: '', ...fields?.address },
});

/** Empty if the address has nothing but a country. */
export const formatSiteAddress = (site, homeCountry) =>
  formatAddress(site.address) && formatAddress(site.address, homeCountry);
