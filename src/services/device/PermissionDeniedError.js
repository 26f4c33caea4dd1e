export class PermissionDeniedError extends Error {
  /** @param {'camera' | 'photos' | 'location'} permission */
  constructor(permission) {
    super(`permission "${permission}" is denied`);
    this.name = 'PermissionDeniedError';
    this.permission = permission;
  }
}
