import { useFocusEffect } from '@react-navigation/native';
import { hasUnreadChange } from '@tidyround/domain/planning/instructionReading';
import { markInstructionsRead } from '@tidyround/domain/planning/instructionReads';
import { useCallback, useState } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { selectRecords } from '../../Redux/selectors.js';

/**
 * Marks `instructions` as read when their screen gains focus, and returns whether to
 * show them as changed. A change that arrives later stays unread: nobody may be looking.
 */
export const useChangeMark = instructions => {
  const { siteId } = instructions;
  const userId = useMe().id;
  const { store, submit, reportError } = useUserSession();
  const isUnread = useRecordSelector(hasUnreadChange, instructions, userId);
  const [wasUnreadOnFocus, setWasUnreadOnFocus] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const records = selectRecords(store.getState());
      const current = records.get('site-instructions', siteId);
      if (!current || !hasUnreadChange(records, current, userId)) return;
      setWasUnreadOnFocus(true);
      const { revision } = current;
      submit(markInstructionsRead, { siteId, revision }).catch(reportError);
    }, [store, submit, reportError, siteId, userId]),
  );
  return isUnread || wasUnreadOnFocus;
};
