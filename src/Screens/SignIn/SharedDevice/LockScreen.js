import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useEngine } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Icon } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { EmptyState } from '../../../Controls/States.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { hideToast } from '../../../Controls/Toasts.js';
import {
  selectSelectedUser,
  selectSharedUsers,
} from '../../../Redux/session.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { LockFrame } from './LockFrame.js';
import { PinPad } from './PinPad.js';
import { UserTiles, getShortName } from './UserTiles.js';

const OfflineBanner = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const users = useSelector(selectSharedUsers);
  if (!users.some(({ isOffline }) => isOffline)) return null;
  const count = users.reduce((sum, { waitingCount }) => sum + waitingCount, 0);
  return (
    <Line style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} tone="warning" />
      <Text variant="caption" tone="warning">
        {joinLabels(
          t('sync.offline'),
          count > 0 && t('sync.waitingCount', { count }),
        )}
      </Text>
    </Line>
  );
};

const UnlockForm = ({ user }) => {
  const { t } = useTranslation();
  const { unlock, openSignIn, getPasswordReason, services } = useEngine();
  const name = getShortName(user, useSelector(selectSharedUsers));
  const [passwordReason, setPasswordReason] = useState();

  useEffect(() => {
    getPasswordReason(user.id).then(setPasswordReason, services.reportError);
  }, [getPasswordReason, services, user.id, user.isOffline]);

  const submitPin = async digits => {
    const result = await unlock(user.id, digits);
    setPasswordReason(result.passwordReason);
    return (
      result.attemptsLeft &&
      t('sharedPhone.wrongPin', { count: result.attemptsLeft })
    );
  };

  return (
    <>
      {passwordReason ? (
        <Note icon="lock-outline">
          {t(`sharedPhone.passwordReasons.${passwordReason}`)}
        </Note>
      ) : (
        <PinPad
          title={t('sharedPhone.enterPin', { name })}
          onComplete={submitPin}
        />
      )}
      <Button
        kind={passwordReason ? 'solid' : 'plain'}
        title={t('sharedPhone.usePassword')}
        onPress={() => openSignIn(user.id)}
      />
    </>
  );
};

export const LockScreen = () => {
  const { t } = useTranslation();
  const { openSignIn } = useEngine();
  const selectedUser = useSelector(selectSelectedUser);
  const endedBy = useSelector(({ session }) => session.endedBy);
  const scrollRef = useRef(null);
  useEffect(hideToast, []);

  // On a small phone, two rows of names push the keys below the fold.
  const revealKeys = () => {
    if (selectedUser) scrollRef.current?.scrollToEnd({ animated: false });
  };

  return (
    <LockFrame
      title={t('sharedPhone.whoIsWorking')}
      action={{
        icon: 'account-plus-outline',
        label: t('sharedPhone.addSomeone'),
        onPress: () => openSignIn(),
      }}
      banner={<OfflineBanner />}
      scrollProps={{ ref: scrollRef, onContentSizeChange: revealKeys }}
    >
      {endedBy && <Note tone="warning">{t(`refusals.${endedBy}`)}</Note>}
      <UserTiles />
      {selectedUser ? (
        <UnlockForm key={selectedUser.id} user={selectedUser} />
      ) : (
        <EmptyState
          icon="gesture-tap"
          message={t('sharedPhone.tapYourName')}
          action={{
            kind: 'plain',
            title: t('sharedPhone.notListed'),
            onPress: () => openSignIn(),
          }}
        />
      )}
    </LockFrame>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    backgroundColor: colors.warningTint,
  },
}));
