import Bandage from 'lucide-react-native/icons/bandage';
import Droplets from 'lucide-react-native/icons/droplets';
import Hand from 'lucide-react-native/icons/hand';
import Shirt from 'lucide-react-native/icons/shirt';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';

/** By the ids of `HEALING_PHASES`. */
export const PHASE_CONTENT = {
  frosting: {
    icon: Snowflake,
    title: 'Frosting and warmth',
    period: 'Treatment day',
    typicalText:
      'White frosting covers the ink for up to an hour. Redness, heat and some swelling follow.',
    careText: 'Keep the area dry and cool for a day. Wrap any cold pack in a cloth.',
  },
  blistering: {
    icon: Droplets,
    title: 'Tender skin',
    period: 'First week',
    typicalText:
      'Blisters or scabs may appear 12 to 72 hours after the laser, as the swelling starts to ease.',
    careText: 'Leave blisters alone, and stay out of pools and saunas this week.',
  },
  scabbing: {
    icon: Bandage,
    title: 'Scabs and itching',
    period: 'Second week',
    typicalText: 'Blisters and scabs dry out and lift within one to two weeks. Itching is common.',
    careText: 'Let scabs come away on their own, and keep the area out of the sun.',
  },
  settling: {
    icon: Sprout,
    title: 'Settling down',
    period: 'Weeks 3 to 6',
    typicalText:
      'The surface has usually closed, though it may look pink or shiny. Your body is still clearing ink.',
    careText: 'Use sunscreen every day. It’s too early to judge this treatment.',
  },
  healed: {
    icon: Sparkles,
    title: 'Usually healed',
    period: '6 to 8 weeks on',
    typicalText: 'Skin has usually healed by six to eight weeks. Ink can keep fading for months.',
    careText: 'Keep up the sunscreen, and take your next photo before the laser.',
  },
};

export const CARE_RULES = [
  { icon: Snowflake, title: 'Cool and dry', description: 'For the first day' },
  { icon: Droplets, title: 'Wash gently', description: 'Mild soap, then pat dry' },
  { icon: Hand, title: 'Don’t pick', description: 'Let blisters and scabs be' },
  { icon: WavesLadder, title: 'No soaking', description: 'No pools or saunas for a week' },
  { icon: Shirt, title: 'Avoid rubbing', description: 'Wear loose, soft clothes' },
  { icon: Sun, title: 'Block the sun', description: 'Cover up, and use sunscreen throughout' },
];

export const WARNING_SIGNS = [
  'A fever or chills',
  'Pus or other cloudy discharge',
  'Growing swelling, redness or pain',
  'Skin that’s still open after two weeks',
];

/** By the `basis` of `inferLastTreatment`; each takes the formatted date. */
export const BASIS_TEXTS = {
  firstPhoto: (dateText) =>
    `Counted from your first photo on ${dateText}. This applies only if you were treated that day.`,
  visitPhoto: (dateText) =>
    `Counted from your photo on ${dateText}, assuming the laser followed that day.`,
  healingPhoto: (dateText) =>
    `Counted from your healing photo on ${dateText}. The laser may have been a little earlier.`,
};
