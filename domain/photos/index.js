import { photos, withdrawPhoto } from './photos.js';

export const entities = [photos];

// Otherwise photo records follow the writes of their owners, and the upload.
export const commands = [withdrawPhoto];
