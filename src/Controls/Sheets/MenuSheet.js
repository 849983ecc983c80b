import { Row } from '../Row.js';
import { Sheet } from './Sheet.js';
import { DISMISS_DELAY_MS } from './useCanPresentModal.js';

/** Each of `items` is a Row's props. Falsy items are skipped. */
export const MenuSheet = ({ title, items, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    {items.filter(Boolean).map(({ onPress, ...row }) => (
      <Row
        key={row.title}
        {...row}
        onPress={() => {
          onClose();
          // An item may open a native modal, such as the share sheet.
          setTimeout(onPress, DISMISS_DELAY_MS);
        }}
      />
    ))}
  </Sheet>
);
