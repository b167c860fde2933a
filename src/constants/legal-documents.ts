interface LegalDocument {
  title: string;
  sections: { heading: string; text: string }[];
}

export const legalDocuments: Record<'privacy' | 'terms' | 'licenses', LegalDocument> = {
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'In short',
        text: 'Fablelamp is for adults who make stories for children. It has no ads, no tracking and no photos, and your data is never sold.',
      },
      {
        heading: 'What we store',
        text: 'Your email address, role, time zone and plan. The profiles and groups you add. Your stories with what you asked for, their narrations and parent reports, and the waitlists you join.',
      },
      {
        heading: 'What the story writer sees',
        text: 'Stories are written on our own servers. Where an AI writes them, we ask you first. It receives first names, age, pronouns, interests, favorite things, topics to leave out and the moment you describe, and never last names, student labels or your email. The narrator receives only the story’s text and how to say a name.',
      },
      {
        heading: 'If a child may be at risk',
        text: 'When your words suggest harm or danger, we make no story and show where to find help. Those words are not stored, and nobody is alerted for you.',
      },
      {
        heading: 'On this phone',
        text: 'Profiles, stories and audio are saved so that they work offline. They stay out of your phone’s cloud backups, and signing out removes them.',
      },
      {
        heading: 'Payments',
        text: 'You pay on a separate checkout page. We learn your plan and its end date, and never see your card.',
      },
      {
        heading: 'Your choices',
        text: 'In Settings you can export everything or delete your account. Deleting signs you out everywhere and removes all data, audio and PDFs within 30 days.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Who may use Fablelamp',
        text: 'You must be an adult, and the parent or caregiver of the children you add or allowed by their family or school to add them.',
      },
      {
        heading: 'Your stories',
        text: 'You may read, print and share your stories and reports with family, or in your own classroom or practice. Stories are made automatically and checked for safety, so read one before you share it, and use “Report this story” if something is wrong.',
      },
      {
        heading: 'Not a treatment',
        text: 'Stories, themes and coping skills are learning material. They have not been reviewed by a clinician, and they are not diagnosis, therapy or medical advice. In an emergency, call your local emergency number.',
      },
      {
        heading: 'Plans',
        text: 'The free plan includes 3 finished stories each calendar month and needs no card. A paid plan renews each month or year until you cancel, and lasts to the end of the period you paid for. Afterward, everything you made stays readable.',
      },
      {
        heading: 'Fair use',
        text: 'Unlimited plans are for one person’s own family or work. Don’t automate requests, resell the service or try to make content that harms children.',
      },
    ],
  },
  licenses: {
    title: 'Licenses and credits',
    sections: [
      {
        heading: 'Pictograms',
        text: 'Fluent Emoji Flat. Copyright Microsoft Corporation. MIT License.',
      },
      { heading: 'Icons', text: 'Ionicons. Copyright Ionic. MIT License.' },
      {
        heading: 'Typefaces',
        text: 'Nunito, copyright the Nunito Project Authors, and Fraunces, copyright the Fraunces Project Authors. SIL Open Font License 1.1.',
      },
      {
        heading: 'Software',
        text: 'React, React Native, Expo, React Navigation, Reanimated, Gesture Handler, React Native Screens, React Native SVG, Async Storage, NetInfo, Slider, DateTimePicker, Circular Progress, Safe Area Context, TanStack Query, React Hook Form, Zod, Zustand, Axios, date-fns, Papa Parse and unicode-segmenter. Copyright their authors. MIT License.',
      },
      {
        heading: 'Counselor themes',
        text: 'Five of the six domains follow the competencies described by CASEL, which has not reviewed or endorsed Fablelamp. “Change and resilience” is our own.',
      },
    ],
  },
};
