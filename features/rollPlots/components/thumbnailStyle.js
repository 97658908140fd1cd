export const THUMBNAIL = { width: 66, height: 44 };
