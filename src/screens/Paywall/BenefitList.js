import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { TitleBlock } from '../../components/TitleBlock';
import { spacing } from '../../theme';

const BENEFITS = [
  {
    features: ['forecast'],
    icon: ChartSpline,
    title: 'Your full forecast',
    description: 'The fade curve, a finish date and how sure it is.',
  },
  {
    features: ['tattoos'],
    icon: Images,
    title: 'Unlimited tattoos',
    description: 'Each with its own photos and progress.',
  },
  {
    features: ['export', 'report'],
    icon: Share,
    title: 'Export and share',
    description: 'Before and after images, and a PDF for your clinic.',
  },
];

/** @param {{feature?: string}} props The benefit that unlocks `feature` comes first. */
export function BenefitList({ feature }) {
  const getRank = ({ features }) => (features.includes(feature) ? 0 : 1);
  const benefits = [...BENEFITS].sort((first, second) => getRank(first) - getRank(second));
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconBadge icon={icon} />
          <TitleBlock title={title} description={description} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
