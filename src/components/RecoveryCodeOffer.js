import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../hooks/useAccount';
import { useAccountFlag } from '../hooks/useAccountFlag';
import { useActions } from '../hooks/useActions';
import { spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { TitleBlock } from './TitleBlock';

const DISMISSED_FLAG = 'recoveryCodeOfferDismissed';

/** Offers a recovery code to a user who has a password and no code, until they dismiss it. */
export function RecoveryCodeOffer() {
  const navigation = useNavigation();
  const { user } = useAccount();
  const { setAccountFlag } = useActions();
  const isDismissed = useAccountFlag(DISMISSED_FLAG);

  if (isDismissed || !user?.hasPassword || user.hasRecoveryCode) return null;
  return (
    <Card>
      <View style={styles.heading}>
        <IconBadge icon={KeyRound} />
        <TitleBlock
          title="Keep a way back in"
          description="Visits are weeks apart. If you forget your password, a recovery code is the only way to reset it."
        />
      </View>
      <View style={styles.actions}>
        <Button variant="text" label="Not now" onPress={() => setAccountFlag(DISMISSED_FLAG)} />
        <Button
          variant="tinted"
          isCompact
          label="Get my code"
          onPress={() => navigation.navigate('RecoveryCode')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
