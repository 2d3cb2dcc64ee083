import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { Row, RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { describeUnsentPhotos } from '../../utils/sessionLabels';

function getUnsentTitle(unsentPhotoCount) {
  if (unsentPhotoCount === 0) return 'Some changes haven’t synced yet';
  return describeUnsentPhotos(unsentPhotoCount);
}

/** @param {{user: {email: string, hasPassword: boolean, hasRecoveryCode: boolean}}} props */
export function AccountSection({ user }) {
  const navigation = useNavigation();
  const { unsentPhotoCount, pendingCount } = useSyncStatus();
  const { runTask: signOut, isRunning, errorMessage } = useAsyncTask(useActions().signOut);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const hasUnsentData = unsentPhotoCount > 0 || pendingCount > 0;

  function confirmSignOut() {
    setIsWarningOpen(false);
    signOut();
  }

  return (
    <Section title="Account" description={user.email}>
      <Banner tone="error" message={errorMessage} />
      <RowGroup>
        {user.hasPassword && (
          <Row
            icon={LockKeyhole}
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        {user.hasPassword && (
          <Row
            icon={KeyRound}
            title="Recovery code"
            description={user.hasRecoveryCode ? 'Ready to use' : 'Not set up yet'}
            onPress={() => navigation.navigate('RecoveryCode')}
          />
        )}
        <Row
          icon={LogOut}
          title="Sign out"
          isLoading={isRunning}
          onPress={hasUnsentData ? () => setIsWarningOpen(true) : signOut}
        />
      </RowGroup>
      {isWarningOpen && (
        <Dialog
          icon={CloudUpload}
          tone="warning"
          title={getUnsentTitle(unsentPhotoCount)}
          message="Anything unsent stays only on this phone until you sign in here again. Deleting the app before then would lose it."
          actions={[{ label: 'Sign out anyway', variant: 'danger', onPress: confirmSignOut }]}
          cancelLabel="Stay signed in"
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </Section>
  );
}
