/** Formats `count` with its noun, as in "1 line" and "4 lines". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = parts => parts.filter(Boolean).join(' · ');
