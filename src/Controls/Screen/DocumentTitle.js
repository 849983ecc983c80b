import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../Context/Engine.js';

/**
 * Names the browser's tab while this screen is focused. Setting the navigator's
 * `title` option instead would render the whole navigator a second time.
 */
export const DocumentTitle = ({ title }) => {
  const { setDocumentTitle } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) setDocumentTitle?.(title);
  }, [isFocused, setDocumentTitle, title]);
  return null;
};
