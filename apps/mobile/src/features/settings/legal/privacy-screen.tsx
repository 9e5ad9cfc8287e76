import { LegalDocument, type LegalSection } from './legal-document';

const SECTIONS: readonly LegalSection[] = [
  {
    heading: 'Without an account',
    paragraphs: [
      'Your cards and photos are stored on your phone, and nothing is sent to Dayleaf. On an iPhone, they can be part of the phone’s own backup.',
      'There are no ads, analytics or trackers, with or without an account.',
    ],
  },
  {
    heading: 'When you sign in',
    paragraphs: [
      'Dayleaf keeps your name and an identifier from Google. It doesn’t keep your email address and never sees your password.',
      'Your days, photos, routines, currency and reminder time are backed up to Dayleaf’s server. The backup is not end-to-end encrypted, so the people who run the server could read it.',
    ],
  },
  {
    heading: 'What others see',
    paragraphs: [
      'Friends see your name, the days you share with them, and your reactions and comments on days they can open. They never see your expenses or the position behind a weather card. Location details are removed from photos as you add them.',
      'Members of a shared box see what you add to that box, including its spending cards. So does anyone who joins later. Nothing moves from your journal into a box by itself.',
      'If you report a day or a comment, the report is kept for review.',
    ],
  },
  {
    heading: 'Weather and links',
    paragraphs: [
      'If you allow it, a weather card uses your approximate position. Your phone’s map service names the place, and Dayleaf’s server asks a weather service for the conditions without saying who you are.',
      'When you’re signed in, the server visits a link you save to find its title and picture. Your phone loads the picture from the site that hosts it.',
    ],
  },
  {
    heading: 'Reminders, app lock and Pro',
    paragraphs: [
      'Reminders are set on your phone and contain nothing from your journal.',
      'Your phone checks your face, fingerprint or passcode, and tells Dayleaf only whether it matched. On Android, app lock also blocks screenshots.',
      'Your app store handles payment. Dayleaf keeps a record of your subscription, but no payment details.',
    ],
  },
  {
    heading: 'Taking it with you, or deleting it',
    paragraphs: [
      'You can export your journal from Settings at any time. A deleted card can be restored for 30 days, and is then removed for good.',
      'Deleting your account removes your backup, photos, comments, reactions and box cards from the server. Postcards and exports that you’ve saved or sent stay where they are.',
    ],
  },
];

export default function PrivacyScreen() {
  return (
    <LegalDocument
      title="Privacy"
      summary="Your journal lives on your phone. Backing it up and sharing a day are your choice."
      sections={SECTIONS}
    />
  );
}
