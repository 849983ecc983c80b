import { Platform } from 'react-native';
import { Row } from '../Row.js';
import { Sheet } from './Sheet.js';

// An item may open another modal, which iOS can drop while this one is being dismissed.
const DISMISS_DELAY_MS = Platform.OS === 'ios' ? 100 : 0;

/** Each of `items` is a Row's props. Falsy items are skipped. */
export const MenuSheet = ({ title, items, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    {items.filter(Boolean).map(({ onPress, ...row }) => (
      <Row
        key={row.title}
        {...row}
        onPress={() => {
          onClose();
          setTimeout(onPress, DISMISS_DELAY_MS);
        }}
      />
    ))}
  </Sheet>
);
