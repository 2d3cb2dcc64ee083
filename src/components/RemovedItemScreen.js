import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { Screen } from './Screen';
import { StackHeader } from './ScreenHeader';
import { StateMessage } from './StateMessage';

/**
 * Replaces a screen whose tattoo or session was removed while the screen was open.
 * @param {{itemName: 'tattoo' | 'session'}} props
 */
export function RemovedItemScreen({ itemName }) {
  const navigation = useNavigation();
  // Every screen above the list shows the same tattoo.
  const leaveScreen = itemName === 'tattoo' ? navigation.popToTop : navigation.goBack;
  return (
    <Screen header={<StackHeader title="" onBack={leaveScreen} />}>
      <StateMessage
        icon={SearchX}
        title={`This ${itemName} was removed`}
        message="It’s no longer in your account."
        action={{ label: 'Go back', onPress: leaveScreen }}
      />
    </Screen>
  );
}
