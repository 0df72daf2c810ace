import type {PageText} from '../pageText';

export const en: PageText = {
  direction: 'ltr',
  appName: 'Pilgrim Gate Finder',
  contactHeading: 'Contact us',
  contactFallback:
    'Write to the developer’s address on the app’s page in your app store.',
  pages: {
    privacy: {
      title: 'Privacy policy',
      sections: [
        [
          'What stays on your phone',
          'Your location, saved gates, reminders and Lost Card are never sent to us. Gate signs are read, and photos are checked for faces, on the phone itself.',
        ],
        [
          'What we store',
          'We do not ask for your name, phone number or email address. Your account is a random identifier. With it we store your language, your found and lost posts, their photos, your match alerts, your reports and blocks, and your purchase receipt. Location and camera details are removed from every photo. To limit abuse, we keep a code made from your network address for less than an hour.',
        ],
        [
          'What others see',
          'A found post is public: its photo, category, colour, note, gate and time. It does not show who posted it. Other users never see your lost posts or alerts. We show no advertising and do not sell your data.',
        ],
        [
          'Other companies',
          'The app uses Google ML Kit to read signs and detect faces. ML Kit sends Google usage and performance metrics, with device details and an installation identifier. It does not send your images. Apple or Google handles payment, and we never see your card.',
        ],
        [
          'How long we keep it',
          'After 14 days a found post is no longer shown to others and its photo is deleted. A photo that was never posted is deleted after 24 hours. A lost post closes after 30 days. Deleting a post erases its text and photo. Everything else is kept until you delete your account in Settings.',
        ],
      ],
    },
    terms: {
      title: 'Terms of use',
      sections: [
        [
          'Guidance has limits',
          'Directions come from community map data and your phone’s position, and either can be wrong. Read the gate’s sign, follow the instructions of mosque staff, and never walk against the crowd. This app is not an official service of the two holy mosques, and is not an emergency service.',
        ],
        [
          'Found items',
          'Leave what you find with the guard at the gate. We do not hold items, and cannot promise that a post is accurate or that an item will be returned. By posting, you allow us to show your photo and note to other users.',
        ],
        [
          'What you may not post',
          'Photos must show objects only. Do not post people, personal details, links, phone numbers, advertising, or anything false, offensive or unlawful. Objectionable content and abusive behaviour are not tolerated.',
        ],
        [
          'Reports and removal',
          'You can report a post or block its poster from the post’s page. We review reports, and may remove a post and ban its poster without notice.',
        ],
        [
          'Your purchase',
          'The paid features are a one-time purchase that does not expire. Your app store handles payment and refunds. Match alerts need a network connection, and can be delayed while the app is closed.',
        ],
      ],
    },
    accountDeletion: {
      title: 'Delete your account',
      sections: [
        [
          'How to delete it',
          'While you are online, open Pilgrim Gate Finder, go to Settings, choose to delete your account, and confirm. Your account has no name or email address, so only the app on your phone can identify it.',
        ],
        [
          'What is deleted',
          'Your identifier, posts, photos, alerts, reports, blocks and purchase receipt are deleted from our server at once. Copies in backups are gone within 30 days. You can restore your purchase from the store afterwards.',
        ],
        [
          'What we keep',
          'If an account was banned or a purchase was refunded, we keep a code that recognises that installation or purchase, and the date.',
        ],
        [
          'If you no longer have the app',
          'Your found posts disappear and their photos are deleted after 14 days. To have a post removed sooner, send us its gate, date and description.',
        ],
      ],
    },
  },
};
