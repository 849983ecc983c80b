import { useNavigation } from '@react-navigation/native';
import { isLead } from '@tidyround/domain/people/roles';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useEngine } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Row } from '../../../Controls/Row.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { selectIsShared } from '../../../Redux/session.js';
import { RELEASE } from '../../../release.js';
import { SignOutSheet } from '../../SignIn/SignOutSheet.js';
import { Group } from '../Controls/Group.js';

export const AccountSettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startSharing, lock } = useEngine();
  const isShared = useSelector(selectIsShared);
  const isAgent = !isLead(useMe());
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <Group title={t('settings.account')}>
        <Row
          icon="lock-outline"
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {(isShared || isAgent) && (
          <Row
            icon="account-multiple-outline"
            title={t(
              isShared ? 'sharedPhone.switchPerson' : 'sharedPhone.share',
            )}
            onPress={isShared ? lock : startSharing}
          />
        )}
        <Row
          icon="account-remove-outline"
          title={t('erasure.ask')}
          onPress={() => navigation.navigate('DeleteMyData')}
        />
        <Row
          icon="information-outline"
          title={t('settings.about')}
          subtitle={RELEASE}
          onPress={() => navigation.navigate('About')}
        />
      </Group>
      <Button
        kind="outline"
        tone="bad"
        icon="logout"
        title={t('signIn.signOut')}
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && <SignOutSheet onClose={() => setIsLeaving(false)} />}
    </>
  );
};
