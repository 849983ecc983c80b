import { useRecord } from '../Hooks/useRecords.js';
import { useOpenPage } from '../Navigation/useOpenPage.js';
import { Avatar } from './Avatar.js';
import { Row } from './Row.js';

/** A Row with the avatar and name of `userId`. For a lead it opens that person's page. */
export const PersonRow = ({ userId, ...rowProps }) => {
  const name = useRecord('users', userId)?.displayName;
  return (
    <Row
      leading={<Avatar name={name} size={38} />}
      title={name}
      onPress={useOpenPage('users', userId)}
      {...rowProps}
    />
  );
};
