import {expect, test} from 'vitest';

import {cleanText} from './cleanText';

test.each([
  ['need 2 talk 2 my boss', 'Need to talk to my boss.'],
  ['no time 4 myself', 'No time for myself.'],
  ['fight w/my sister', 'Fight with my sister.'],
  ['cant stop eatin', "Can't stop eating."],
  ['my moms health', 'My mom’s health.'],
  ['my dads been sick', "My dad's been sick."],
  ['im afraid ill lose my job', "I'm afraid I'll lose my job."],
  ['were buying a house', "We're buying a house."],
  ['its killing me', "It's killing me."],
  ['save 500$ a month', 'Save $500 a month.'],
  ['up at 6 A.M. every day', 'Up at 6am every day.'],
  ['gym 3x a week', 'Gym 3 times a week.'],
  ['*so* stressed/anxious', 'So stressed and anxious.'],
  ['I ❤️ my job', 'I love my job.'],
  ['stuck at work #tired', 'Stuck at work. Tired.'],
])('%j reads like %j', async (text, standardText) => {
  expect(await cleanText(text)).toBe(await cleanText(standardText));
});

test.each([
  'i need 2 jobs',
  'i woke at 4 this morning',
  'i feel ill just thinking about it',
  'my gpa',
  'i want to be light-hearted',
  'the kids were born',
])('%j is left as it is', async text => {
  expect(await cleanText(text)).toBe(text);
});
