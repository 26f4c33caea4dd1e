/** Reports whether a document was imported from a GAEB file, the only source of an offer's item numbers. */
export const isTenderOffer = (document, positions) =>
  document.type === 'offer' &&
  Boolean(positions?.some(({ itemNumber }) => itemNumber));
