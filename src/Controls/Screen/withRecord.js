import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useRecord } from '../../Hooks/useRecords.js';
import { useRemoteQuery } from '../../Hooks/useRemoteQuery.js';
import { EmptyState, LoadState } from '../States.js';
import { Screen } from './Screen.js';

// It may be older than the device's window, so the server is asked before it is called gone.
const Absent = ({ entity, id }) => {
  const { t } = useTranslation();
  const { history } = useUserSession();
  const isFilled = useSelector(state => state.records.isFilled);
  const load = useCallback(
    () => history.fetchOne(entity, id),
    [history, entity, id],
  );
  const { error, reload } = useRemoteQuery(isFilled && load);

  if (error?.code === 'not_found') {
    return <EmptyState icon="file-hidden" message={t('refusals.not_found')} />;
  }
  return <LoadState error={error} onRetry={reload} />;
};

/**
 * Hands a screen the `record` that its route's `id` names, and stands in for it
 * while there is none. A route with no id, such as a new record's form, passes.
 */
export const withRecord = (entity, titleKey, RecordScreen) =>
  function WithRecord(props) {
    const { t } = useTranslation();
    const id = props.route.params?.id;
    const record = useRecord(entity, id);
    if (record || !id)
      return <RecordScreen key={id} {...props} record={record} />;
    return (
      <Screen title={t(titleKey)}>
        <Absent entity={entity} id={id} />
      </Screen>
    );
  };
