import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../../Context/Language.js';
import { Note } from '../Note.js';

const WarningsContext = createContext([]);
const SetWarningsContext = createContext(null);

/** Collects the FormWarning elements among `children`. A change re-renders no field. */
export const FormWarningsProvider = ({ children }) => {
  const [warnings, setWarnings] = useState([]);
  return (
    <SetWarningsContext value={setWarnings}>
      <WarningsContext value={warnings}>{children}</WarningsContext>
    </SetWarningsContext>
  );
};

/** While mounted anywhere in a form, pins `text` above its save button. It never blocks the save. */
export const FormWarning = ({ text }) => {
  const id = useId();
  const setWarnings = useContext(SetWarningsContext);
  useLayoutEffect(() => {
    setWarnings(warnings => [...warnings, { id, text }]);
    return () =>
      setWarnings(warnings => warnings.filter(warning => warning.id !== id));
  }, [id, text, setWarnings]);
  return null;
};

/** Returns "Save anyway" while the form has a warning, and otherwise `title`. */
export const useSaveTitle = title => {
  const { t } = useTranslation();
  return useContext(WarningsContext).length > 0
    ? t('common.saveAnyway')
    : title;
};

export const PinnedWarnings = () => {
  const warnings = useContext(WarningsContext);
  if (warnings.length === 0) return null;
  return (
    <ScrollView
      role="status"
      aria-live="polite"
      tabIndex={0}
      style={styles.scroll}
    >
      <Note tone="warning">{warnings.map(({ text }) => text).join('\n')}</Note>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // Leaves room for the fields while the keyboard is open.
  scroll: { flexGrow: 0, flexShrink: 0, maxHeight: 136 },
});
