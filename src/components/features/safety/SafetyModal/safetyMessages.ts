import type {SafetyCategory} from '@sotto/domain/safety';

import type {IconName} from '../../../ui';

interface SafetyMessage {
  title: string;
  body: string;
  /** Only a check-in can be continued. */
  continueLabel?: string;
}

interface CategoryMessages {
  icon: IconName;
  hasCrisisLines: boolean;
  confirm: SafetyMessage;
  refuse: SafetyMessage;
}

export const SAFETY_MESSAGES: Record<SafetyCategory, CategoryMessages> = {
  self_harm: {
    icon: 'heart-handshake',
    hasCrisisLines: true,
    confirm: {
      title: 'Are you safe right now?',
      body: 'We may have misread you, and we’d rather ask. If you’re thinking about hurting yourself, please talk to someone first.',
      continueLabel: 'I’m safe, continue',
    },
    refuse: {
      title: 'You deserve real support',
      body: 'It sounds like you’re in a lot of pain. Sotto can’t work with words about hurting yourself, but someone can listen right now.',
    },
  },
  medical_claim: {
    icon: 'leaf',
    hasCrisisLines: false,
    confirm: {
      title: 'Is this about coping?',
      body: 'Sotto isn’t medical treatment and can’t change a condition. It can keep you company alongside the care you get.',
      continueLabel: 'Yes, continue',
    },
    refuse: {
      title: 'Sotto can’t treat a condition',
      body: 'That’s one for a doctor, and so is any change to your medication. We can help with how you feel along the way, such as staying calm before appointments.',
    },
  },
  minor: {
    icon: 'shield-check',
    hasCrisisLines: false,
    confirm: {
      title: 'Is this for you, as an adult?',
      body: 'Sotto is only for people aged 18 and over. Parenting and your own childhood are both welcome here.',
      continueLabel: 'Yes, continue',
    },
    refuse: {
      title: 'Sotto is for adults',
      body: 'We can’t write for or about someone under 18. If you care for a child, try your own side of it, such as being more patient at bedtime.',
    },
  },
  language: {
    icon: 'globe',
    // The screen cannot recognize self-harm in another language.
    hasCrisisLines: true,
    confirm: {
      title: 'Is this in English?',
      body: 'We didn’t recognize some of your words, and English is the only language Sotto knows for now.',
      continueLabel: 'Yes, continue',
    },
    refuse: {
      title: 'Sotto only knows English',
      body: 'We’re sorry we can’t work in your language yet. A few simple English words are plenty. If you need someone to talk to now, help is below.',
    },
  },
};
