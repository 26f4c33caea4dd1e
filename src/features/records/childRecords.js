import { loadCollection } from './confirmedRecordThunks';
import { ENTITIES } from './entities';
import { selectRecords } from './recordsSelectors';

/** Resolves to the versions, by ID, of the records that the entity's `childFields` link to `parentId`. */
export const loadChildVersions =
  (entityType, parentId) => async (dispatch, getState) => {
    const { childFields = {} } = ENTITIES[entityType];
    const childVersions = {};
    for (const [childType, field] of Object.entries(childFields)) {
      await dispatch(loadCollection(childType));
      for (const child of selectRecords(getState(), childType)) {
        if (child[field] === parentId) {
          childVersions[child.id] = child.version;
        }
      }
    }
    return childVersions;
  };
