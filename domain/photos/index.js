import { photos } from './photos.js';

export const entities = [photos];

// Photo records follow the writes of their owners, and the upload.
export const commands = [];
