import type { IconName } from '@/components/ui/Icon';

interface PrivacyTopic {
  icon: IconName;
  title: string;
  text: string;
}

export const PRIVACY_TOPICS_BY_HEADING: Record<string, PrivacyTopic[]> = {
  People: [
    {
      icon: 'lock-closed-outline',
      title: 'Only you',
      text: 'Your journal, check-in notes, progress photos and the concierge messages that were not passed to your coach. The concierge never reads your journal. If the server’s operator runs a language model for it, that model receives your messages and the records that it looks up.',
    },
    {
      icon: 'person-outline',
      title: 'Your coach, while you’re on Elite',
      text: 'Your daily pillars, workouts, records, body metrics, injuries, check-in ratings, form videos and recovery data. A switch in Integrations hides recovery and heart rate.',
    },
    {
      icon: 'chatbubbles-outline',
      title: 'Your coach, when a message is flagged',
      text: 'That concierge message and what you add, until it is resolved. You can flag one or report a reply. The concierge can flag one too, such as a message that suggests an emergency.',
    },
    {
      icon: 'people-outline',
      title: 'Other members and team admins',
      text: 'Your name, your posts with whatever you attach, your comments and your leaderboard total. That total never includes recovery.',
    },
  ],
  Storage: [
    {
      icon: 'cloud-outline',
      title: 'On Tercet’s server',
      text: 'Your email and your records, so that they reach your other devices. They are not end-to-end encrypted, so whoever runs the server can access them. Your password is stored only as a hash, and wearable tokens are encrypted. Photos and videos lose their location.',
    },
    {
      icon: 'phone-portrait-outline',
      title: 'On this phone',
      text: 'A copy of your records, so that Tercet works offline. Signing out removes what has synced. Drafts and unsynced entries wait for your return.',
    },
    {
      icon: 'eye-off-outline',
      title: 'No adverts or trackers',
      text: 'Tercet has no adverts or analytics. Push notifications travel through Apple or Google, and hold no health readings or message text.',
    },
  ],
  'Your choices': [
    {
      icon: 'watch-outline',
      title: 'Health data',
      text: 'Tercet reads sleep, HRV, heart rate, recovery and workouts only after you connect a source, and writes nothing back. Disconnecting stops the reading and keeps what is stored.',
    },
    {
      icon: 'exit-outline',
      title: 'Taking it with you',
      text: 'On every plan you can export all your records, delete your recovery data alone, or delete your account. Find these in Settings, under Account.',
    },
  ],
};
