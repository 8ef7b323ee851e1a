export const privacyText = {
  title: 'Privacy',
  summary:
    'Only your places are tracked, never your route. Daymark has no adverts and no analytics of its own.',
  sections: [
    {
      icon: 'cellphone-lock',
      title: 'What is on your phone',
      blocks: [
        'Your places, when you arrived and left, the days you marked by hand, when tracking was paused, and your settings.',
        'Your phone tells Daymark only whether you are inside or outside the circle of an active place. Daymark reads your exact position only when you ask it to while setting up a place.',
      ],
    },
    {
      icon: 'upload-outline',
      title: 'What leaves your phone',
      blocks: [
        {
          term: 'Maps',
          description:
            'Whenever a map is on screen, also while you edit a place, Google sees which area you look at and your internet address. Google Maps also collects identifiers and usage, crash and performance data for its own analytics. It does not get your place names or records.',
        },
        {
          term: 'Addresses',
          description:
            'An address you search for goes to your phone’s address service: Apple on iPhone, usually Google on Android. So does a spot you pick on the map or take from your current location, to find its address.',
        },
        {
          term: 'Sync, only if you sign in',
          description:
            'Your email address and password go to Google Firebase, which hosts your account. Your places and records are copied there, and no other user can read them. They are not end-to-end encrypted.',
        },
        {
          term: 'Phone backups',
          description:
            'If your phone backs up to iCloud, Google or a computer, the backup includes your places and records. You control this in your phone’s settings.',
        },
        {
          term: 'What you share',
          description:
            'An export holds a year’s records with place names and addresses, and goes only where you send it. A total you copy goes to the clipboard.',
        },
      ],
    },
    {
      icon: 'delete-outline',
      title: 'Removing your data',
      blocks: [
        'A place or record you delete is no longer shown or counted. A hidden copy stays on your phone and in your account, so that your other phones delete it too.',
        'Delete your account in Info to erase everything in it. Uninstall Daymark to erase everything on this phone. Older phone backups keep their copy until they are replaced or deleted.',
      ],
    },
  ],
} as const;
