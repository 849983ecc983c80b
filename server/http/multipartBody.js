import { Refusal, refuseFields } from '@tidyround/domain/records/refusal';
import multer from 'multer';
import { callbackify, promisify } from 'node:util';

const buildRefusal = ({ code, field = 'file' }) => {
  if (code === 'LIMIT_FILE_SIZE') {
    return new Refusal('too_large', { fields: { file: 'file_too_large' } });
  }
  const problem =
    code === 'LIMIT_UNEXPECTED_FILE' ? 'unknown_field' : 'invalid';
  return new Refusal('invalid', { fields: { [field]: problem } });
};

/** Returns a function that gives a multipart body's fields, and puts its one `file` in `req.file`. */
export const createMultipartReader = ({
  maxFileBytes,
  maxFieldBytes = 1024,
  checkBeforeFile,
}) => {
  const acceptFile = async req => {
    await checkBeforeFile?.(req.caller, req.body);
    return true;
  };
  const parseForm = promisify(
    multer({
      defParamCharset: 'utf8',
      fileFilter: callbackify(acceptFile),
      limits: {
        fileSize: maxFileBytes,
        files: 1,
        fields: 20,
        fieldSize: maxFieldBytes,
      },
    }).single('file'),
  );

  return async (req, res) => {
    try {
      await parseForm(req, res);
    } catch (error) {
      throw error instanceof Refusal ? error : buildRefusal(error);
    }
    refuseFields({ file: !req.file?.size && 'required' });
    return req.body;
  };
};
