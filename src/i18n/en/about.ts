export const about = {
  title: 'About Eight Bells',
  name: 'A ship’s bell is struck eight times at the end of a watch. Sailors also ring it in farewell.',
  version: 'Version %{version}',
  support: 'Write to Eight Bells support',
  supportCopied: 'No email app opened, so we copied the address for you.',
  credits: {
    title: 'Data credits',
    places:
      'City names, ZIP codes and positions come from GeoNames (geonames.org), filtered and merged, under CC BY 4.0 (creativecommons.org/licenses/by/4.0). Some ZIP codes come from the US Census Bureau.',
    zones:
      'Time zone boundaries come from Timezone Boundary Builder, © OpenStreetMap contributors, under the Open Database License.',
    maps: 'Maps are provided by Google.',
  },
  privacy: {
    title: 'Privacy policy',
    intro: 'We keep only what is needed to plan a trip. We do not sell it, and we show no advertising.',
    kept: {
      title: 'What we keep',
      body: 'Your name, email address and phone number, and your requests, messages, photos, bookings, checklists, problem reports and orders, with their shipping addresses. A request includes any mobility needs you describe. For captains, we also keep boats, license and insurance details, payouts and the address on the bank account.',
    },
    seen: {
      title: 'Who sees it',
      body: 'A captain you write to sees your name, request and messages. Each of you sees when the other has read a message. Phone numbers are shared once a trip is booked. A captain’s name and boats are public. Anyone with your guest link sees who the trip is in memory of, the time, the meeting point and how to reach the captain. Eight Bells support checks captains’ papers, handles bookings and orders, and can read a conversation when a problem is reported.',
    },
    cards: {
      title: 'Cards and bank accounts',
      body: 'Card and bank account numbers pass through our server to our payment processor. We keep no card number, and only the last four digits of a bank account.',
    },
    location: {
      title: 'Your location',
      body: 'If you choose “Near me,” your position is rounded to about half a mile, used for that search and not stored. Location data is removed from the photos you upload.',
    },
    others: {
      title: 'Other companies',
      body: 'Google draws the maps, so it learns the area you view and details of your device. It also receives crash reports through Firebase Crashlytics. A report describes the error and your device, without your name or messages. Email and phone carriers deliver our codes and alerts.',
    },
    choices: {
      title: 'Your choices',
      body: 'In Profile you can change your details, turn alerts off or delete your account. Deleting removes your personal details, messages, papers and photos. Records of bookings, orders and payments are kept. So is what we need to finish an order, a payout or a problem report, until it is finished. Signing out removes what is saved on this device.',
    },
  },
  terms: {
    title: 'Terms of use',
    intro: 'These terms apply when you use Eight Bells. You must be 18 or older to have an account.',
    role: {
      title: 'What Eight Bells does',
      body: 'We introduce families to independent captains and handle the payment. We check each captain’s license and insurance before listing their boats. The captain runs the trip and decides whether it is safe to sail.',
    },
    paying: {
      title: 'Offers and payment',
      body: 'Sending a request is free. You are charged only when you accept an offer and confirm, and you pay exactly its amount. Store prices include shipping and tax.',
    },
    canceling: {
      title: 'Canceling',
      body: 'If you cancel 7 days or more before the start, you get everything back. From then until 48 hours before, you get half. After that there is no refund. If the captain cancels, or postpones and no new date is agreed, you get everything back.',
    },
    captains: {
      title: 'For captains',
      body: 'You must keep your license and insurance current, and carry no more guests than they allow. Eight Bells keeps 10% of each trip’s price. The rest is released to you 3 days after the trip is completed, unless a problem has been reported.',
    },
    guides: {
      title: 'Guides and permits',
      body: 'Our guides are general information and not legal advice. You and your captain are responsible for any permit or notice that the law requires.',
    },
    conduct: {
      title: 'If something goes wrong',
      body: 'You can report a problem from a booking, an order or a conversation. We may refund a payment, or stop listing a captain who breaks these terms.',
    },
  },
} as const;
