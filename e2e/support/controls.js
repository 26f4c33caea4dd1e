/** `scope` is a page or a locator. A string `name` must match in full. */
export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const getField = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

export const fillField = (scope, name, text) =>
  getField(scope, name).fill(text);
