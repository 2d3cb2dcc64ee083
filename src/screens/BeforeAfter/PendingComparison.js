import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { Photo } from '../../components/Photo';
import { StateMessage } from '../../components/StateMessage';
import { layout, radius, spacing, useStyles } from '../../theme';

/**
 * The state of a tattoo that has no photo after its baseline.
 * @param {{tattoo: import('../../stores/tattooView').TattooView}} props
 */
export function PendingComparison({ tattoo }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const [baseline] = tattoo.sessions;
  const addPhoto = () => navigation.navigate('Capture', { tattooId: tattoo.id });

  const renderSlot = (label, photo) => (
    <View style={styles.slot}>
      {photo ? (
        <Photo
          photoKey={photo.photoKey}
          size="full"
          label="Your first photo"
          style={styles.frame}
        />
      ) : (
        <View style={[styles.frame, styles.emptyFrame]}>
          <IconBadge icon={Camera} size={52} isRound />
        </View>
      )}
      <AppText variant="label" color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );

  return (
    <StateMessage
      illustration={
        <View style={styles.slots}>
          {renderSlot('Before', baseline)}
          {renderSlot('After')}
        </View>
      }
      title={baseline ? 'One more photo to go' : 'Start with a first photo'}
      message="Take a photo at your next visit, just before the laser, and you’ll see the two lined up here."
      action={{ label: baseline ? 'New session' : 'Take first photo', onPress: addPhoto }}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    slots: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.md },
    slot: { flex: 1, gap: spacing.sm },
    frame: { aspectRatio: layout.photoAspectRatio, borderRadius: radius.card },
    emptyFrame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.controlBorder,
    },
  });
