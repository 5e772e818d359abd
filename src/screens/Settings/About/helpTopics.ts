/** Each section's answers, by question. */
export const HELP_SECTIONS: Record<string, Record<string, string>> = {
  'Daily practice': {
    'What completes a pillar?':
      'Physical: a finished workout with one working set, a watch workout or the daily challenge. Mental: a journal, gratitude or mindset entry. Spirit: 80% of a session or timer, played rather than skipped.',
    'How is alignment scored?':
      'One pillar scores 20, two score 60 and all three score 90. A wearable’s recovery reading adds up to 10 more.',
    'Does a rest day end my streak?':
      'Not if you do the daily challenge. It takes five minutes or less and has a gentle version. Each pillar keeps its own streak, and you have until midnight.',
    'What happens when I travel?':
      'Tercet follows your phone’s time zone from the next midnight, so the day in progress keeps its length.',
  },
  Training: {
    'Where does “Today try” come from?':
      'Your last workout with that exercise. If you reached every target rep, it adds 2.5 kg (5 lb) for the upper body or 5 kg (10 lb) for the lower. Otherwise it keeps the weight and adds a rep.',
    'An exercise hurts. What now?':
      'Stop, tap Hurts and choose the body part. Tercet swaps the exercise and avoids that part for the day. For longer, add it to your injuries in Settings, under Your practice. See a clinician if the pain is sharp or lasts.',
    'Can I fix a set I logged wrongly?':
      'Yes. Open the workout in your history and tap Correct. Records and hints follow the change.',
  },
  'Your data': {
    'Does Tercet work offline?':
      'Workouts, your journal, check-ins, insights, the timer and downloaded sessions all do. What you save syncs once you’re connected. The community and the concierge need a connection.',
    'What if I change phone?':
      'Check that Sync in Settings says “Up to date”, then sign in on the new phone. Drafts and downloads stay on the old one.',
    'What do I lose if I leave a paid plan?':
      'Nothing that you stored. You can still view, export and delete all of it.',
  },
};
