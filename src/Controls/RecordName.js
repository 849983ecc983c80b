import { useRecord } from '../Hooks/useRecords.js';
import { Text } from './Text.js';

/** The name of a site, a sector or a person, as a Text. */
export const RecordName = ({ entity, id, fallback, ...textProps }) => {
  const record = useRecord(entity, id);
  return (
    <Text numberOfLines={2} {...textProps}>
      {record?.name ?? record?.displayName ?? fallback}
    </Text>
  );
};
