/** The `localStorage` keys through which a test configures the preview. */
export const PREVIEW_STORAGE_KEYS = {
  apiUrl: 'preview-api-url',
  token: 'preview-token',
  pendingRevocations: 'preview-pending-revocations',
  /** The value `denied` makes the photo library refuse access. */
  photoPermission: 'preview-photo-permission',
  /** The value `none` starts the app without a store. */
  billing: 'preview-billing',
} as const;
