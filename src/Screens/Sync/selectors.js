import { formatValue } from './formatValue.js';
import { formFor } from './formFor.js';
import { wordUpload, wordWrite } from './wordWrite.js';

export const selectWriteWords = (records, write, t) =>
  wordWrite(write, { records, t });

export const selectUploadWords = (records, photo, t) =>
  wordUpload(photo, { records, t });

export const selectValueText = (records, { name, value, ...options }) =>
  formatValue(name, value, { ...options, records });

export const selectForm = (records, write) => formFor(write, records);
