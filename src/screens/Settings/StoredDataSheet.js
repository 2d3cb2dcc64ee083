import Bug from 'lucide-react-native/icons/bug';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Receipt from 'lucide-react-native/icons/receipt';
import UserRound from 'lucide-react-native/icons/user-round';

import { AppText } from '../../components/AppText';
import { Row, RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { formatDate } from '../../utils/dates';

/**
 * The user's summary of docs/privacy.md.
 * @param {{user: {email: string, createdAt: string, hasPassword: boolean},
 *   onClose: () => void}} props
 */
export function StoredDataSheet({ user, onClose }) {
  const credential = user.hasPassword
    ? 'a scrambled form of your password'
    : 'the ID from your Apple or Google sign-in';
  return (
    <Sheet title="What Fadeline stores" onClose={onClose}>
      <RowGroup>
        <Row
          icon={UserRound}
          title="Your account"
          description={`${user.email}, ${credential}, and when you joined (${formatDate(user.createdAt)}) and accepted the disclaimer.`}
        />
        <Row
          icon={Camera}
          title="Your photos"
          description="Shown only to your account. Location data is removed before they leave your phone."
        />
        <Row
          icon={ClipboardList}
          title="Your records"
          description="Tattoo details, skin type, visits, notes, prices and measurements. The ledger keeps earlier versions until you delete the tattoo."
        />
        <Row
          icon={Receipt}
          title="Your subscription"
          description="The store’s reference and end date, if you subscribe. Never your card."
        />
        <Row
          icon={Bug}
          title="Crash reports"
          description="Where the app failed and its version, sent to Sentry. No photos, email or notes."
        />
      </RowGroup>
      <AppText variant="small" color="textSecondary" isCentered>
        Fadeline has no ads and no tracking.
      </AppText>
    </Sheet>
  );
}
