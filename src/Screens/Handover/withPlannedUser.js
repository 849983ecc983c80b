import { reaches } from '@tidyround/domain/people/roles';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { EmptyState, Loading } from '../../Controls/States.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';

const selectReachedUser = (records, me, userId) =>
  reaches(records, me, userId) ? records.get('users', userId) : undefined;

/** Hands a screen the `user` that its route's `userId` names, if the lead may plan them. */
export const withPlannedUser = (titleKey, UserScreen) =>
  function WithPlannedUser(props) {
    const { t } = useTranslation();
    const isFilled = useSelector(state => state.records.isFilled);
    const user = useRecordSelector(
      selectReachedUser,
      useMe(),
      props.route.params?.userId,
    );
    if (user && isFilled)
      return <UserScreen key={user.id} {...props} user={user} />;
    return (
      <Screen title={t(titleKey)}>
        {isFilled ? (
          <EmptyState icon="file-hidden" message={t('refusals.not_found')} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  };
