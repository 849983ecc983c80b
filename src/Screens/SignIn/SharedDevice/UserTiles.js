import { getFirstName } from '@tidyround/domain/people/firstName';
import { sortBy } from '@tidyround/domain/text/sorting';
import { useSelector } from 'react-redux';
import { useEngine } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Card } from '../../../Controls/Card.js';
import { Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { selectSharedUsers } from '../../../Redux/session.js';
import { makeStyles } from '../../../Themes/makeStyles.js';

/** The first name of `user`, or the whole name if another of `users` has the same. */
export const getShortName = (user, users) => {
  const firstName = getFirstName(user);
  const isAmbiguous = users.some(
    other => other.id !== user.id && getFirstName(other) === firstName,
  );
  return isAmbiguous ? user.displayName : firstName;
};

const UserTile = ({ user, name }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { selectUser } = useEngine();
  const isSelected = useSelector(
    ({ session }) => session.selectedUserId === user.id,
  );
  const status = user.isClockRunning && t('sharedPhone.clockRunning');
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      label={joinLabels(user.displayName, status)}
      onPress={() => selectUser(user.id)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Avatar name={user.displayName} size={52} isSolid={isSelected} />
      <Text variant="label" center numberOfLines={2}>
        {name}
      </Text>
      {status && (
        <Text variant="secondary" center>
          {status}
        </Text>
      )}
    </Card>
  );
};

export const UserTiles = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const users = useSelector(selectSharedUsers);
  return (
    <Line
      wrap
      role="radiogroup"
      aria-label={t('sharedPhone.whoIsWorking')}
      gap={10}
      style={styles.tiles}
    >
      {sortBy(users, ({ displayName }) => displayName).map(user => (
        <UserTile key={user.id} user={user} name={getShortName(user, users)} />
      ))}
    </Line>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 122,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
  // The thicker border takes its width from the padding.
  selectedTile: {
    paddingHorizontal: 3,
    paddingVertical: 11,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
}));
