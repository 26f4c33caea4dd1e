import { createId } from '../../utils/ids';
import { pickChangedFields } from '../../utils/recordFields';
import { selectCompany } from '../company/companySelectors';
import { selectRecords } from '../records/recordsSelectors';
import { deleteRecord, saveRecord } from '../records/recordsThunks';
import { cloneBlock } from './blockTree';
import {
  findDefaultTemplate,
  findTargetTemplate,
  getTargetLabel,
} from './templateTargets';

const saveTemplate = (id, changes) =>
  saveRecord({ entityType: 'template', id, changes });

const selectTargetTemplate = (state, target) =>
  findTargetTemplate(
    target,
    selectRecords(state, 'template'),
    selectCompany(state).dunningLevels,
  );

const assignLevelTemplate = (level, templateId) => (dispatch, getState) => {
  const company = selectCompany(getState());
  const dunningLevels = company.dunningLevels.map(dunningLevel =>
    dunningLevel.level === level
      ? { ...dunningLevel, templateId }
      : dunningLevel,
  );
  return dispatch(
    saveRecord({
      entityType: 'company',
      id: company.id,
      changes: { dunningLevels },
    }),
  );
};

/** Saves only the sections that differ from `initialDesign`, so that another device's edits of the others survive. */
export const saveDesign =
  (target, design, initialDesign) => async (dispatch, getState) => {
    const template = selectTargetTemplate(getState(), target);
    if (template) {
      await dispatch(
        saveTemplate(template.id, pickChangedFields(initialDesign, design)),
      );
      return;
    }
    const { docType, dunningLevel, templateId } = target;
    const id = createId();
    const isVariant = Boolean(dunningLevel ?? templateId);
    await dispatch(
      saveTemplate(id, {
        ...design,
        docType,
        isVariant,
        name: getTargetLabel(target),
      }),
    );
    if (dunningLevel) {
      await dispatch(assignLevelTemplate(dunningLevel, id));
    }
  };

export const deleteTargetTemplate = target => async (dispatch, getState) => {
  const template = selectTargetTemplate(getState(), target);
  if (!template) {
    return;
  }
  if (target.dunningLevel) {
    await dispatch(assignLevelTemplate(target.dunningLevel, null));
  }
  const { dunningLevels } = selectCompany(getState());
  if (
    !template.isVariant ||
    !dunningLevels.some(({ templateId }) => templateId === template.id)
  ) {
    await dispatch(deleteRecord({ entityType: 'template', id: template.id }));
  }
};

/** Exchanges the roles of the variant `templateId` and the default of `docType`. */
export const promoteVariant =
  ({ docType, templateId }) =>
  async (dispatch, getState) => {
    const previous = selectTargetTemplate(getState(), { docType });
    if (previous) {
      await dispatch(saveTemplate(previous.id, { isVariant: true }));
    }
    await dispatch(saveTemplate(templateId, { isVariant: false }));
  };

/**
 * Copies header, footer and page size to all templates but that of `target`, and creates
 * the missing defaults. `onProgress` receives the saved fraction, up to 1.
 */
export const applyLetterhead =
  ({ target, design, typeDescriptions, onProgress }) =>
  async (dispatch, getState) => {
    const templates = selectRecords(getState(), 'template');
    const source = selectTargetTemplate(getState(), target);
    // New IDs cannot collide with those in the body of another template.
    const letterhead = {
      pageSize: design.pageSize,
      header: design.header.map(cloneBlock),
      footer: design.footer.map(cloneBlock),
    };
    const updates = templates
      .filter(template => template !== source)
      .map(({ id }) => saveTemplate(id, letterhead));
    const creations = typeDescriptions
      .filter(({ docType }) => !findDefaultTemplate(templates, docType))
      .map(({ docType, blocks }) =>
        saveTemplate(createId(), {
          ...letterhead,
          blocks,
          docType,
          name: getTargetLabel({ docType }),
          isVariant: false,
        }),
      );
    const saves = [...updates, ...creations];
    for (const [index, save] of saves.entries()) {
      await dispatch(save);
      onProgress((index + 1) / saves.length);
    }
  };
