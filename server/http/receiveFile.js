import { Refusal } from '@tidyround/domain/records/refusal';
import multer from 'multer';

const problemWith = (file, error) => {
  if (error?.code === 'LIMIT_FILE_SIZE') {
    return new Refusal('too_large', { fields: { file: 'file_too_large' } });
  }
  if (error || !file?.size) {
    return new Refusal('invalid', {
      fields: { file: error ? 'invalid' : 'required' },
    });
  }
  return undefined;
};

/** Reads a multipart body whose one file is named `file` into `req.file`. */
export const receiveFile = mostBytes => {
  const read = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: mostBytes, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file');

  return (req, res, next) =>
    read(req, res, error => next(problemWith(req.file, error)));
};
