import { createId } from '../../utils/ids';
import { loadPricingContext } from '../positions/positionsThunks';
import { clonePositions, omitDocumentLinks } from '../positions/positionTree';
import {
  deleteRecord,
  loadCollection,
  loadDocumentPositions,
  saveRecord,
} from '../records/recordsThunks';
import { selectSamples } from './samplesSelectors';

const entityType = 'sampleProject';

/** Resolves to the sample called `name`, ignoring letter case, or undefined. */
export const findSampleByName = name => async (dispatch, getState) => {
  await dispatch(loadCollection(entityType));
  return selectSamples(getState()).find(
    sample => sample.name.toLowerCase() === name.toLowerCase(),
  );
};

/** Stores the tree of a document as a new sample, or in place of the sample `id`. */
export const saveSample =
  ({ documentId, name, id = createId() }) =>
  async dispatch => {
    const positions = await dispatch(loadDocumentPositions(documentId));
    await dispatch(
      saveRecord({
        entityType,
        id,
        changes: { name, positions: positions.map(omitDocumentLinks) },
      }),
    );
  };

export const renameSample = (id, name) =>
  saveRecord({ entityType, id, changes: { name } });

export const deleteSample = id => deleteRecord({ entityType, id });

/**
 * Resolves to a copy of the sample's tree. A line whose product was deleted becomes a free
 * line, because a document that refers to a deleted product would restore it.
 */
export const cloneSamplePositions = sample => async dispatch => {
  const { getProduct } = await dispatch(loadPricingContext());
  return clonePositions(sample.positions).map(position =>
    position.productId && !getProduct(position.productId)
      ? { ...position, productId: null }
      : position,
  );
};
