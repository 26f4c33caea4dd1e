/** The sources of `document`, nearest first. Drafts from two devices can form a cycle, which ends the list. */
export const listAncestors = (document, documents) => {
  const chain = [document];
  for (const { sourceDocId } of chain) {
    const source =
      sourceDocId && documents.find(({ id }) => id === sourceDocId);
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
      ...documents.filter(
        ({ id, sourceDocId }) =>
          sourceDocId === source.id && id !== document.id,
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
