import {type CapsuleSeed, seedCapsule} from './seedCapsule';

const CAPSULES: CapsuleSeed[] = [
  {
    id: 'first-week',
    title: 'After the first week',
    body: 'You nearly didn’t start. I’m glad you did.',
    status: 'opened',
    sealedDayOffset: -12,
    deliveryDayOffset: -5,
  },
  {
    id: 'review',
    title: 'Before the review',
    body: 'Dear me,\n\nToday I had the answer in the meeting and let someone else say it. I walked home the long way, going over it.\n\nBy the time you read this, the review is close. You don’t have to be brilliant. Say the one thing you came to say, slowly, and then let it be quiet for a moment.\n\nWhatever happens, get the good coffee afterwards. ☕',
    status: 'delivered',
    sealedDayOffset: -11,
    deliveryDayOffset: -1,
  },
  {
    id: 'day-ninety',
    title: 'For day ninety',
    body: 'What do you say now that you used to keep to yourself?',
    sealedDayOffset: -12,
    deliveryDayOffset: 77,
  },
  {
    id: 'five-years',
    title: 'Five years on',
    body: 'I wonder whether you remember what this felt like.',
    sealedDayOffset: -3,
    deliveryDayOffset: 1823,
  },
];

export async function seedCapsuleHistory(uid: string): Promise<void> {
  for (const capsule of CAPSULES) {
    await seedCapsule(uid, capsule);
  }
}
