// The privacy notice and terms. A change to what the app stores or sends must also change this text.

export const LEGAL_DOCUMENTS = {
  privacy: {
    title: 'Privacy',
    headline: 'Your route stays',
    emphasis: 'on your phone.',
    sections: [
      {
        heading: 'Your location',
        text: 'Wayside finds markers and native lands near you on your phone. To name the nearest city and to sort search and catalog results by distance, it sends your position to our server, which doesn’t store or log it. It also requests markers for the areas you view or drive through. Background location is used only during a trip that you start, and only with Pro.',
      },
      {
        heading: 'Your trips',
        text: 'The line you drove and the drives you plan never leave your phone unless you export them or your phone’s own backup includes them. Without an account, the same is true of all your history.',
      },
      {
        heading: 'Your account',
        text: 'With an account, we store your email address, your Pro status and its store transaction ID, your saved markers, the markers you passed or found and when, your private notes, and each trip’s dates, distance and first and last town. Other users and moderators can’t see these.',
      },
      {
        heading: 'What you contribute',
        text: 'Moderators see your submissions and reports. An approved marker and its photos become public, without your name. Photos lose their location and camera details before they are stored.',
      },
      {
        heading: 'Other companies',
        text: 'Accounts and data are hosted on Google Firebase, and the map comes from Google Maps. Photos load from the sites that publish them, such as Wikimedia Commons and the National Park Service. These services see your IP address. Apple or Google handles any payment. Wayside has no advertising or analytics, and doesn’t sell your data.',
      },
      {
        heading: 'Deleting your data',
        text: 'You can delete a trip at any time, and your whole account from Profile. That removes your history, saved markers, open reports and unapproved submissions. Approved markers stay, with no link to you.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    headline: 'The road',
    emphasis: 'comes first.',
    sections: [
      {
        heading: 'Stay safe',
        text: 'Set up Travel Mode before you drive, and don’t read or tap while moving. A place in Wayside isn’t an invitation to enter it. Many are private homes, some are sacred, and hot springs can be fatally hot.',
      },
      {
        heading: 'Accuracy',
        text: 'Positions and texts come from public records and contributors, and can be wrong or out of date. Older inscriptions keep the language and views of their time. Summaries written by AI are labeled. Native land outlines are approximate and aren’t legal boundaries.',
      },
      {
        heading: 'What you contribute',
        text: 'Submit only text and photos that you have the right to share. You let Wayside edit, publish and keep them, also after you delete your account. Moderators review every submission, and can block anyone who sends abusive, unlawful or false content.',
      },
      {
        heading: 'Wayside Pro',
        text: 'Pro is billed by the App Store or Google Play and renews until you cancel it there, at least 24 hours before the period ends. Deleting your account doesn’t cancel it. When Pro ends, your saved markers and downloads are kept, and you can still export your data.',
      },
      {
        heading: 'No warranty',
        text: 'Wayside is provided as it is. Alerts depend on your phone’s location, battery settings and signal, so one can be late or missed.',
      },
    ],
  },
};
