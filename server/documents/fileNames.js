const MAX_SEGMENT_LENGTH = 60;

const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export const sanitizeFileName = text =>
  text.replace(/[\p{C}\s\\/:*?"<>|%]+/gu, ' ').trim();

/** Returns `text` as a file or directory name that every system extracts from an archive. */
export const toPathSegment = text =>
  [...sanitizeFileName(text.normalize())]
    .slice(0, MAX_SEGMENT_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$&_') || '_';
