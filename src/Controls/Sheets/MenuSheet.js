import { Row } from '../Row.js';
import { Sheet } from './Sheet.js';

/** Each of `items` holds a Row's props. Falsy ones are left out. */
export const MenuSheet = ({ title, items, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    {items.filter(Boolean).map(({ onPress, ...row }) => (
      <Row
        key={row.title}
        {...row}
        onPress={() => {
          onClose();
          return onPress();
        }}
      />
    ))}
  </Sheet>
);
