/** Returns the language in which a company with `locale` prints: `de` or `en`. */
export const getLanguage = locale => (locale.startsWith('de') ? 'de' : 'en');
