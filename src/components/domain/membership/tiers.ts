import type { IconName } from '@/components/ui/Icon';
import type { Feature, Tier } from '@/store/api/generated';

export const TIER_LABELS: Record<Tier, string> = {
  free: 'Free',
  aligned: 'Aligned',
  elite: 'Elite',
};

interface FeatureDescription {
  icon: IconName;
  label: string;
  /** The title of the upgrade sheet that this feature opens. */
  headline: string;
}

export const FEATURE_DESCRIPTIONS: Record<Feature, FeatureDescription> = {
  fullLibrary: { icon: 'leaf', label: 'Every guided session', headline: 'Open the whole library' },
  wearables: { icon: 'watch', label: 'Wearables and recovery', headline: 'Train by your recovery' },
  progressPhotos: { icon: 'images', label: 'Progress photos', headline: 'See how far you’ve come' },
  coaching: { icon: 'person', label: 'A coach of your own', headline: 'Work with a coach' },
  formVideos: {
    icon: 'videocam',
    label: 'Form video feedback',
    headline: 'Have your form checked',
  },
  concierge: { icon: 'chatbubbles', label: 'The AI concierge', headline: 'Ask at any hour' },
};
