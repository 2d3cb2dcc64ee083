import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { Row, RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { StoredDataSheet } from './StoredDataSheet';

/** @param {{user: object, isPro: boolean}} props */
export function DataSection({ user, isPro }) {
  const { shareDataExport, deleteAccount } = useActions();
  const exportTask = useAsyncTask(shareDataExport);
  const deleteTask = useAsyncTask(deleteAccount);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);

  // The dialog closes first, because a successful deletion removes this screen.
  function confirmDeletion() {
    closeModal();
    deleteTask.runTask();
  }

  return (
    <Section title="Your data">
      {exportTask.errorMessage && (
        <Banner
          tone="error"
          title="Couldn’t download your data"
          message={exportTask.errorMessage}
        />
      )}
      {deleteTask.errorMessage && (
        <Banner tone="error" title="Nothing was deleted" message={deleteTask.errorMessage} />
      )}
      <RowGroup>
        <Row icon={Database} title="What Fadeline stores" onPress={() => setOpenModal('stored')} />
        <Row
          icon={Download}
          title="Download my data"
          description="Your uploaded photos and records, as a ZIP"
          isLoading={exportTask.isRunning}
          onPress={exportTask.runTask}
        />
        <Row
          icon={Trash}
          tone="error"
          title="Delete my data"
          isLoading={deleteTask.isRunning}
          onPress={() => setOpenModal('delete')}
        />
      </RowGroup>
      {openModal === 'stored' && <StoredDataSheet user={user} onClose={closeModal} />}
      {openModal === 'delete' && (
        <DeleteAccountDialog isPro={isPro} onConfirm={confirmDeletion} onClose={closeModal} />
      )}
    </Section>
  );
}
