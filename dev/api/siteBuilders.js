import { createRecord } from './builders.js';

export const createSite = (api, overrides) =>
  createRecord(api, 'sites', { name: 'Mill Lane 14', ...overrides });

export const createNote = (api, targetType, target, text) =>
  createRecord(api, 'notes', { targetType, targetId: target.id, text });

export const createMeasurement = (api, site, overrides) =>
  createRecord(api, 'measurements', {
    siteId: site.id,
    shape: 'rectangle',
    resultType: 'area',
    dims: { width: '5', height: '3' },
    calculation: '5.00 × 3.00',
    result: '15',
    unit: 'm2',
    ...overrides,
  });
