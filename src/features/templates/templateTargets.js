import { TEMPLATE_TYPES } from './templateTypes';

/**
 * What the designer edits: the default of `docType`, the variant of a
 * `dunningLevel`, or the unassigned variant `templateId`.
 *
 * @typedef {{docType: string, dunningLevel?: number, templateId?: string}} TemplateTarget
 */

export const findDefaultTemplate = (templates, docType) =>
  templates.find(
    template => template.docType === docType && !template.isVariant,
  );

/** Returns undefined while `target` has no stored template of its own. */
export const findTargetTemplate = (target, templates, dunningLevels) => {
  if (!target.dunningLevel && !target.templateId) {
    return findDefaultTemplate(templates, target.docType);
  }
  const templateId =
    target.templateId ??
    dunningLevels.find(({ level }) => level === target.dunningLevel)
      ?.templateId;
  return templates.find(({ id, isVariant }) => id === templateId && isVariant);
};

/** @returns {TemplateTarget[]} */
export const listTargets = (docType, templates, dunningLevels) => {
  const levels = docType === 'reminder' ? dunningLevels : [];
  const unassignedVariants = templates.filter(
    template =>
      template.docType === docType &&
      template.isVariant &&
      !levels.some(({ templateId }) => templateId === template.id),
  );
  return [
    { docType },
    ...levels.map(({ level }) => ({ docType, dunningLevel: level })),
    ...unassignedVariants.map(({ id }) => ({ docType, templateId: id })),
  ];
};

export const getTargetLabel = ({ docType, dunningLevel, templateId }) => {
  const { label } = TEMPLATE_TYPES[docType];
  if (templateId) {
    return `Spare ${label.toLowerCase()}`;
  }
  return dunningLevel ? `${label} ${dunningLevel}` : label;
};
