/**
 * Returns the offset nearest to `viewport.top` that shows `target` with `margin`
 * around it. A target taller than the viewport shows its top.
 */
export const calculateScrollOffset = (target, viewport, margin) => {
  const minOffset = target.top + target.height + margin - viewport.height;
  const maxOffset = target.top - margin;
  return Math.max(0, Math.min(Math.max(viewport.top, minOffset), maxOffset));
};
