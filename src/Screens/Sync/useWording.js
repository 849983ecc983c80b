import { useTranslation } from '../../Context/Language.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecords } from '../../Hooks/useRecords.js';

/** What it takes to put a write or a value into words. */
export const useWording = () => ({
  t: useTranslation().t,
  format: useFormat(),
  records: useRecords(),
});
