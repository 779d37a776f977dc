import {serverTimestamp} from 'firebase/firestore';

// One valid document for each collection that a client can write.
export const PROFILE = {
  birthDate: '1990-04-12',
  focus: 'Trust my voice at work.',
  timezone: 'Europe/London',
  reminderTime: '08:30',
  reflectionReminderTime: null,
  createdAt: serverTimestamp(),
};
export const AFFIRMATION = {
  text: 'I take my time.',
  showInWidget: true,
  order: 0,
};
export const STARTER_AFFIRMATIONS = {
  'users/owner/affirmations/starter-0': AFFIRMATION,
  'users/owner/affirmations/starter-1': AFFIRMATION,
  'users/owner/affirmations/starter-2': AFFIRMATION,
};

export const FAVOURITE = {createdAt: serverTimestamp()};
export const SESSION = {
  title: 'A steady voice',
  status: 'draft',
  creditCost: 4,
};
export const PRESENCE = {roomId: 'event_60', seenAt: serverTimestamp()};
