/** @typedef {import('../../services/api/schema').TemplateField} TemplateField */

const NUMERIC_KINDS = ['money', 'number', 'percent'];
const PLACEHOLDER_PATTERN = /\{\{(.*?)\}\}/g;
const PLACEHOLDER_OR_LABEL_PATTERN = /\{\{.*?\}\}|\[([^[\]]+)\]/g;

export const findField = (fields, path) =>
  fields.find(field => field.path === path);

const findFieldByLabel = (fields, label) =>
  fields.find(field => field.label === label);

export const isNumericField = field => NUMERIC_KINDS.includes(field.kind);

/** Page numbers are known only in the header and footer. */
export const filterSectionFields = (fields, sectionKey) =>
  sectionKey === 'blocks'
    ? fields.filter(field => !field.path.startsWith('page.'))
    : fields;

/** @returns {TemplateField[]} */
export const buildAttributeFields = (attributes = {}) =>
  Object.entries(attributes).map(([key, value]) => ({
    path: `contact.attributes[${JSON.stringify(key)}]`,
    label: key,
    group: 'Contact’s own fields',
    kind: 'text',
    sampleValue: value,
  }));

/** Returns `[Label]`, or the placeholder if the label would not identify `field`. */
export const formatFieldToken = (field, fields) =>
  findFieldByLabel(fields, field.label) === field && !/[[\]]/.test(field.label)
    ? `[${field.label}]`
    : `{{${field.path}}}`;

/** Turns `{{contact.name}}` into `[Contact name]`. Other expressions stay as they are. */
export const toEditableText = (text, fields) =>
  text.replace(PLACEHOLDER_PATTERN, (placeholder, source) => {
    const field = findField(fields, source.trim());
    return field ? formatFieldToken(field, fields) : placeholder;
  });

/** The inverse of toEditableText. Brackets around anything but a label stay text. */
export const toTemplateText = (text, fields) =>
  text.replace(PLACEHOLDER_OR_LABEL_PATTERN, (token, label) => {
    const field = findFieldByLabel(fields, label);
    return field ? `{{${field.path}}}` : token;
  });
