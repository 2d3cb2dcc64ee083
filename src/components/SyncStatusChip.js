import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { formatCount } from '../utils/text';
import { Chip } from './Chip';

/** A quiet line about the connection and unsent changes. Renders nothing when all is synced. */
export function SyncStatusChip() {
  const { isOnline, pendingCount } = useSyncStatus();
  if (!isOnline) {
    const detail =
      pendingCount > 0
        ? `${formatCount(pendingCount, 'change')} saved on this phone`
        : 'showing what’s on this phone';
    return <Chip tone="neutral" icon={CloudOff} label={`Offline, ${detail}`} />;
  }
  if (pendingCount === 0) return null;
  return (
    <Chip
      tone="neutral"
      icon={CloudUpload}
      label={`Syncing ${formatCount(pendingCount, 'change')}`}
    />
  );
}
