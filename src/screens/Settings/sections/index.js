import { trimFields } from '../../../utils/recordFields';
import { accountsSection } from './accountsSection';
import { addressSection } from './addressSection';
import { bankSection } from './bankSection';
import { businessSection } from './businessSection';
import { documentsSection } from './documentsSection';
import { dunningSection } from './dunningSection';
import { lockDateSection } from './lockDateSection';
import { taxSection } from './taxSection';
import { unitsSection } from './unitsSection';

/**
 * A form for part of the company record, shared by Settings and Company Setup.
 *
 * @typedef {object} CompanySection
 * @property {string} title
 * @property {string} icon
 * @property {Function} Fields Component rendered inside the form.
 * @property {(company: object, format: object) => string} summarize Subtitle of the Settings row.
 * @property {(company: object) => object} toFormValues
 * @property {(company: object) => object} [suggestFormValues] Overrides form values in Company Setup.
 * @property {(values: object, company: object) => object} [toCompanyFields] Defaults to the form values.
 */

/** @type {Record<string, CompanySection>} */
export const COMPANY_SECTIONS = {
  accounts: accountsSection,
  address: addressSection,
  bank: bankSection,
  business: businessSection,
  documents: documentsSection,
  dunning: dunningSection,
  lockDate: lockDateSection,
  tax: taxSection,
  units: unitsSection,
};

export const buildCompanyFields = (section, values, company) =>
  trimFields(section.toCompanyFields?.(values, company) ?? values);
