const getOwnValue = item => item;

/**
 * The synchronized entity types, by their name in the change feed.
 *
 * - `path`: the REST collection, or the record itself if `isSingleton`.
 * - `label`: the type in the user's words.
 * - `computedFields`: set locally for display, but owned by the server. They never conflict.
 * - `fieldGroups`: fields that are only valid together, and conflict as one value.
 * - `listKeys`: lists that merge item by item, with the function that identifies an item.
 * - `isSoftDeleted`: the server keeps a deleted record, which can be restored.
 * - `childFields`: by entity type, the field with which a record belongs to this
 *   one. A delete needs a review if another device has changed such a child.
 * - `hasDetachedPositions`: `positions` is stored and loaded apart from the
 *   record, and an edit that cannot be merged is kept as a copy.
 * - `isLocked`: whether the server rejects every edit of a record.
 * - `draftFields`: values that make a copy of a locked record editable.
 */
export const ENTITIES = {
  account: { path: '/accounts', label: 'Account' },
  accountAssignment: {
    path: '/account-assignments',
    label: 'Account assignment',
  },
  bill: {
    path: '/bills',
    label: 'Bill',
    computedFields: ['balance', 'grossTotal', 'netTotal'],
    listKeys: { payments: payment => payment.id, receiptUrls: getOwnValue },
    isSoftDeleted: true,
  },
  company: {
    path: '/company',
    label: 'Company',
    isSingleton: true,
    computedFields: ['isSetupComplete'],
  },
  contact: {
    path: '/contacts',
    label: 'Contact',
    isSoftDeleted: true,
    childFields: { note: 'targetId', site: 'contactId' },
  },
  document: {
    path: '/documents',
    label: 'Document',
    computedFields: [
      'adjustmentNet',
      'balance',
      'deductions',
      'grossTotal',
      'itemCount',
      'netTotal',
      'orderId',
      'timeEntryIds',
      'vatBreakdown',
      'vatTotal',
    ],
    hasDetachedPositions: true,
    isLocked: record => Boolean(record.finalizedAt),
    draftFields: { status: 'draft', number: null, finalizedAt: null },
  },
  manualEntry: {
    path: '/manual-entries',
    label: 'Journal entry',
    isSoftDeleted: true,
  },
  measurement: {
    path: '/measurements',
    label: 'Measurement',
    fieldGroups: {
      figures: [
        'calculation',
        'count',
        'deductionRows',
        'deductions',
        'dims',
        'grossResult',
        'result',
        'resultType',
        'shape',
        'unit',
      ],
    },
  },
  note: { path: '/notes', label: 'Note' },
  numberRange: { path: '/number-ranges', label: 'Number range' },
  payment: { path: '/payments', label: 'Payment' },
  priceList: {
    path: '/price-lists',
    label: 'Price list',
    listKeys: { contactIds: getOwnValue, entries: entry => entry.productId },
  },
  product: {
    path: '/products',
    label: 'Catalog item',
    listKeys: { imageUrls: getOwnValue },
    isSoftDeleted: true,
    childFields: { note: 'targetId' },
  },
  sampleProject: { path: '/sample-projects', label: 'Sample project' },
  signature: { path: '/signatures', label: 'Signature' },
  site: {
    path: '/sites',
    label: 'Site',
    fieldGroups: { pin: ['lat', 'lng'] },
    isSoftDeleted: true,
    childFields: { measurement: 'siteId', note: 'targetId' },
  },
  template: { path: '/templates', label: 'Template' },
  timeEntry: {
    path: '/time-entries',
    label: 'Time entry',
    computedFields: ['minutes'],
    isSoftDeleted: true,
  },
  writeOff: { path: '/write-offs', label: 'Write-off' },
};

export const ENTITY_TYPES = Object.keys(ENTITIES);

export const buildRecordUrl = (entityType, id) => {
  const { path, isSingleton } = ENTITIES[entityType];
  return isSingleton ? path : `${path}/${id}`;
};

export const isRecordLocked = (entityType, record) =>
  Boolean(record && ENTITIES[entityType].isLocked?.(record));

/** Splits a full record (null if deleted) into what lists hold and its detached positions. */
export const detachPositions = (entityType, fullRecord) => {
  if (!ENTITIES[entityType].hasDetachedPositions) {
    return { record: fullRecord };
  }
  if (!fullRecord) {
    return { record: null, positions: [] };
  }
  const { positions, ...record } = fullRecord;
  return { record, positions };
};

export const attachPositions = (entityType, record, positions) =>
  record && ENTITIES[entityType].hasDetachedPositions
    ? { ...record, positions }
    : record;
