import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useRef, useState } from 'react';
import { useServices, useUserSession } from '../../Context/Engine.js';
import { Card } from '../Card.js';
import { Row } from '../Row.js';

/** The stored `{ name, values }` drafts of `entity`, reloaded when the screen gains focus. */
export const useStoredDrafts = entity => {
  const { drafts } = useUserSession();
  const { reportError } = useServices();
  const [storedDrafts, setStoredDrafts] = useState([]);
  const lastLoaded = useRef(storedDrafts);
  useFocusEffect(
    useCallback(() => {
      drafts.list(entity).then(loaded => {
        if (isEqual(loaded, lastLoaded.current)) return;
        lastLoaded.current = loaded;
        setStoredDrafts(loaded);
      }, reportError);
    }, [drafts, entity, reportError]),
  );
  return storedDrafts;
};

export const DraftCard = rowProps => (
  <Card>
    <Row icon="history" tone="warning" {...rowProps} />
  </Card>
);
