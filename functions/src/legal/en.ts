import type { LegalPage, LegalWords } from './LegalWords';

const home = (operator: string): LegalPage => ({
  title: 'DealDori',
  introduction: `DealDori is a phone app in which small sales teams keep their leads, follow-ups and deals, with or without a signal. ${operator} runs it.`,
  sections: [
    {
      heading: 'What it does',
      points: [
        'It gathers enquiries from your website, ads, portals and WhatsApp, and gives each to the right person.',
        'It reminds you whom to call, and keeps each lead’s calls, messages and notes together.',
        'It shows your pipeline, your wins and how the team is doing.',
      ],
    },
    {
      heading: 'Why it may ask for your Google or Microsoft account',
      points: [
        'If you connect Gmail or Outlook, it reads your mail to find messages with your leads, shows them on those leads’ timelines, and stops automatic follow-ups when a lead replies. It never sends, changes or deletes your mail.',
        'If you connect Google Sheets, it creates a spreadsheet of the leads that you export. It can open only the files that it created.',
        'Both are optional, and you can disconnect them in the app at any time.',
      ],
    },
  ],
});

const privacy = (operator: string): LegalPage => ({
  title: 'DealDori privacy notice',
  introduction: `DealDori is an app in which sales teams keep their leads. ${operator} runs it and answers for members’ accounts. Each business decides what it records about its leads, and we keep that on its behalf.`,
  sections: [
    {
      heading: 'If you use the app, we store',
      points: [
        'Your name, email address, role, language, time zone and notification settings, and your phone number if you give it. Passwords and sign-in codes are stored only as hashes.',
        'Your work: leads, notes, tasks, the calls and meetings that you log, imports, notifications, and the addresses of people you invite.',
        'A log of exports, role changes and bulk deletions, which your workspace’s Admins see. It keeps your name until the workspace is deleted.',
        'On your phone, a copy of the leads that you may see, so that the app works offline. It is left out of the phone’s backups and erased when you sign out.',
        'Server logs, which include IP addresses, to find faults and abuse. To limit spam, asking for a sign-in code briefly stores a hash of your IP address.',
      ],
    },
    {
      heading: 'If you are a business’s lead, we store',
      points: [
        'What you or the business entered, such as your name, phone, email, city, area and budget, with the business’s notes and its history of contact with you.',
        'When you agreed to be contacted on its form, and the words that you agreed to. To limit spam, the form briefly keeps a hash of your IP address. It sets no cookies.',
        'Whether you opted out. Every sequence email has an unsubscribe link, and on WhatsApp you can reply STOP. Only you can undo that: by confirming the link that we email you when you fill in the form again, or by sending START on WhatsApp.',
        'Server logs, which include your IP address when you open a form or an unsubscribe link, and can include your email address.',
      ],
    },
    {
      heading: 'If a service is connected',
      points: [
        'Gmail or Outlook: we check the mailbox for mail to or from that member’s own leads, and from leads that were theirs within 90 days, and put its subject, time and a short preview on the lead’s timeline. No other mail is stored.',
        'WhatsApp Business, Facebook or Instagram: we store the messages exchanged with leads, a sender’s WhatsApp name, number and id, and the answers given on lead ads.',
        'Google Sheets: we write the leads that a member exports into a new spreadsheet, and can open none of their other files.',
        'The access token stays on our server, and disconnecting deletes it. Our use of information from Google APIs adheres to the Google API Services User Data Policy, including its Limited Use requirements.',
      ],
    },
    {
      heading: 'Who sees it',
      points: [
        'A lead is seen by its owner, their Manager and the workspace’s Admins. Members of a workspace see each other’s profiles.',
        'Google stores and processes the data for us, through Firebase, and may do so outside India. Our mail provider carries the email that we send. Data is encrypted on its way to and from our server.',
        'A business can export its leads, or send them to services that it chooses.',
        'We use the data only to run DealDori, and disclose it otherwise only where the law requires. We sell none of it, and the app has no advertising or tracking. It does not read your phone’s contacts, call log, SMS or location.',
      ],
    },
    {
      heading: 'How long it is kept',
      points: [
        'An account, a lead or a workspace is kept until it is deleted.',
        'A deleted lead can be restored for 30 days, and is then erased with its history.',
        'A hash of an address that opted out or bounced stays as long as the workspace does, so that it gets no more sequence messages. So does a hash of a WhatsApp number or id that asked for them again, and a hash of each address that a sequence has gone to, so that it is not sent twice.',
      ],
    },
    {
      heading: 'Your rights',
      points: [
        'You can ask to see, correct or erase your data, withdraw your consent, or name someone to do so for you. Members can edit their profile and delete their account in the app.',
        'If you are a lead, ask the business first. If it does not answer, or you have a complaint, write to us. You may then complain to the Data Protection Board of India.',
      ],
    },
  ],
});

const deleteAccount = (operator: string): LegalPage => ({
  title: 'Delete your DealDori account',
  introduction: `You can delete your account yourself in the app, or ask ${operator} to do it. It cannot be undone, so first export any leads that you want to keep.`,
  sections: [
    {
      heading: 'In the app',
      areSteps: true,
      points: [
        'Open Settings and tap your name.',
        'Tap “Delete my account”. If you are the only Admin of a team, first make someone else an Admin, or delete the workspace.',
        'Confirm that it is you. The account is deleted at once.',
      ],
    },
    {
      heading: 'Without the app',
      points: [
        'Write to the address below from the email address that you sign in with, and ask us to delete your account. We will reply to confirm that it is you, and delete it within 30 days.',
      ],
    },
    {
      heading: 'What is deleted',
      points: [
        'Your sign-in, profile and notifications, and your connected mailbox’s token.',
        'If you are the workspace’s only member, the workspace too, with every lead, task, timeline and setting in it.',
      ],
    },
    {
      heading: 'What is kept',
      points: [
        'In a team, leads belong to the business. Yours pass to a colleague with your open tasks, and what you logged on them stays until the lead or the workspace is erased.',
        'Server logs stay until they expire.',
      ],
    },
  ],
});

export const en: LegalWords = ({ name }) => ({
  pages: { home: home(name), privacy: privacy(name), 'delete-account': deleteAccount(name) },
  contact: 'Contact',
  notFound: 'There is no such page',
});
