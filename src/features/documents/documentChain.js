import { createLookup } from '../../utils/segmentedList';

const listById = createLookup(document => document.id);

/** `(documents, sourceId)`: the documents converted directly from that one. */
export const listFollowUps = createLookup(document => document.sourceDocId);

export const findSource = ({ sourceDocId }, documents) =>
  sourceDocId ? listById(documents, sourceDocId)[0] : undefined;

/** The sources of `document`, nearest first. Drafts from two devices can form a cycle, which ends the list. */
export const listAncestors = (document, documents) => {
  const chain = [document];
  for (const followUp of chain) {
    const source = findSource(followUp, documents);
    if (source && !chain.some(({ id }) => id === source.id)) {
      chain.push(source);
    }
  }
  return chain.slice(1);
};

/** The documents converted from `document`, directly or not. */
export const listDescendants = (document, documents) => {
  const chain = [document];
  for (const source of chain) {
    chain.push(
      ...listFollowUps(documents, source.id).filter(
        ({ id }) => id !== document.id,
      ),
    );
  }
  return chain.slice(1);
};

/** Every document that shares its first source with `document`, that source included. */
export const listJobDocuments = (document, documents) => {
  const root = listAncestors(document, documents).at(-1) ?? document;
  return [root, ...listDescendants(root, documents)];
};
