import { LegalDocument, type LegalSection } from './legal-document';

const SECTIONS: readonly LegalSection[] = [
  {
    heading: 'Your journal',
    paragraphs: [
      'What you write and photograph belongs to you. By signing in, you accept these terms and allow Dayleaf to store it and show it to the people you choose.',
      'Without an account, Dayleaf has no copy of your journal and can’t bring it back if you lose your phone or remove the app. Export it from time to time.',
    ],
  },
  {
    heading: 'Sharing with others',
    paragraphs: [
      'Share only what you have the right to share. Harassment, threats, hate, sexually explicit material, spam and anything unlawful are not allowed in shared days, comments or boxes.',
      'You can report a day or a comment, and remove or block a friend. Content or accounts that break these rules may be removed.',
    ],
  },
  {
    heading: 'Dayleaf Pro',
    paragraphs: [
      'Pro is a subscription billed by your app store, at the price shown before you buy. It renews until you cancel it in your store account. The store also handles refunds.',
      'Removing the app or deleting your account doesn’t cancel it.',
      'When Pro ends, everything you’ve added stays. The free limits apply only to what you add next.',
    ],
  },
  {
    heading: 'The service',
    paragraphs: [
      'Backup, sharing, weather and link previews need a connection and may sometimes be unavailable. Your journal keeps working without them.',
      'You can leave at any time by deleting your account in Settings. Nothing here limits the rights that the law gives you.',
    ],
  },
];

export default function TermsScreen() {
  return (
    <LegalDocument
      title="Terms"
      summary="Your days belong to you. Be kind to the people you share them with."
      sections={SECTIONS}
    />
  );
}
