import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';

/** Groups of eight digits let a hash wrap evenly and be compared by eye. */
const formatHash = (hash) => hash.replace(/(.{8})(?=.)/g, '$1 ');

function FieldList({ fields }) {
  return (
    <Card style={styles.fields}>
      {fields.map(({ label, text, previousText, isHash }) => {
        const formatValue = isHash ? formatHash : String;
        const variant = isHash ? 'monospace' : 'body';
        return (
          <View key={label} accessible style={styles.field}>
            <AppText variant="label" color="textSecondary">
              {label}
            </AppText>
            <AppText variant={variant} selectable>
              {formatValue(text)}
            </AppText>
            {previousText !== undefined && (
              <AppText variant={isHash ? 'monospace' : 'small'} color="textSecondary">
                {`Was: ${formatValue(previousText)}`}
              </AppText>
            )}
          </View>
        );
      })}
    </Card>
  );
}

/**
 * What one entry recorded, with its full hashes.
 * @param {{item: import('../../utils/ledgerTimeline').TimelineEntry, brokenReason?: string,
 *   onClose: () => void}} props
 */
export function EntrySheet({ item, brokenReason, onClose }) {
  const { entry, recordedAt, kindLabel, title, description, status, fields } = item;
  const hashFields = [
    { label: 'This entry', text: entry.hash, isHash: true },
    { label: 'The entry before it', text: entry.prevHash, isHash: true },
  ];
  return (
    <Sheet title={`Entry ${entry.seq}`} onClose={onClose}>
      <View style={styles.summary}>
        <AppText variant="label" color="textSecondary">
          {kindLabel}
        </AppText>
        <AppText variant="h4">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {`${description}\nRecorded ${formatDateTime(recordedAt)}`}
        </AppText>
        {!brokenReason && <Chip {...status} style={styles.chip} />}
      </View>
      <Banner tone="error" message={brokenReason} />
      {fields.length > 0 && (
        <Section title={entry.kind === 'correction' ? 'What changed' : 'What it recorded'}>
          <FieldList fields={fields} />
        </Section>
      )}
      <Section title="Fingerprints" description="SHA-256 hashes that link the entries in order.">
        <FieldList fields={hashFields} />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  chip: { marginTop: spacing.xs },
  fields: { gap: spacing.lg },
  field: { gap: spacing.xs },
});
