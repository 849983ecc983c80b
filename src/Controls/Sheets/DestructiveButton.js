import { useState } from 'react';
import { Button } from '../Button.js';

/** A plain red button that opens the confirmation returned by `renderSheet(onClose)`. */
export const DestructiveButton = ({ icon = 'cancel', title, renderSheet }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small
        kind="plain"
        tone="bad"
        icon={icon}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
};
