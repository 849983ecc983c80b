import { healthAnswer } from './answers.js';

/** Resolves if our server responds, even while it cannot store photos. */
export const requestHealth = (api, options) =>
  api({ path: '/health', answer: healthAnswer, ...options }).catch(error => {
    if (error.reason !== 'photo_directory_unwritable') throw error;
  });
