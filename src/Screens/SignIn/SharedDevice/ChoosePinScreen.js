import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useEngine } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { selectIsShared, selectSharedUsers } from '../../../Redux/session.js';
import { LockFrame } from './LockFrame.js';
import { PinPad } from './PinPad.js';
import { getShortName } from './UserTiles.js';

export const ChoosePinScreen = () => {
  const { t } = useTranslation();
  const { choosePin, cancelSharing } = useEngine();
  const isShared = useSelector(selectIsShared);
  const name = getShortName(useMe(), useSelector(selectSharedUsers));
  const [firstEntry, setFirstEntry] = useState(null);

  const submitPin = async digits => {
    setFirstEntry(firstEntry ? null : digits);
    if (!firstEntry) return undefined;
    if (digits !== firstEntry) return t('sharedPhone.pinsDiffer');
    return choosePin(digits);
  };

  const closeButton = {
    icon: 'close',
    label: t('common.close'),
    onPress: cancelSharing,
  };
  return (
    <LockFrame
      title={t('sharedPhone.yourPin')}
      leading={isShared ? undefined : closeButton}
    >
      <Note icon="account-multiple-outline">{t('sharedPhone.whyPin')}</Note>
      <PinPad
        title={t(
          firstEntry ? 'sharedPhone.repeatPin' : 'sharedPhone.choosePin',
          {
            name,
          },
        )}
        onComplete={submitPin}
      />
    </LockFrame>
  );
};
