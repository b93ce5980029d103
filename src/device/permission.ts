/** `blocked` means that the system will not ask again, so only Settings can help. */
export type PermissionRefusal = 'denied' | 'blocked';
export type PermissionAnswer = 'granted' | PermissionRefusal;
