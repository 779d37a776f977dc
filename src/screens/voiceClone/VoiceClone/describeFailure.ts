import type {CloneFailure} from '@sotto/domain/voiceClone';

interface FailureText {
  title: string;
  message: string;
}

export function describeFailure({
  reason,
  promptIndex,
}: CloneFailure): FailureText {
  const name = `Recording ${(promptIndex ?? 0) + 1}`;
  const texts: Record<CloneFailure['reason'], FailureText> = {
    silent: {
      title: `${name} was too quiet`,
      message:
        'Speak at your usual volume, not in a whisper, and keep the microphone uncovered.',
    },
    clipped: {
      title: `${name} was too loud`,
      message:
        'The sound was distorted. Hold the phone a little farther away and speak more softly.',
    },
    'wrong-words': {
      title: `${name} didn’t match the text`,
      message: 'Find a quiet place, and read the passage word for word.',
    },
    'consent-missing': {
      title: 'We didn’t hear your consent',
      message:
        'If you agree, read the first sentence clearly and exactly as it’s written.',
    },
    corrupt: {
      title: `${name} couldn’t be opened`,
      message: 'The file was damaged. A new recording will replace it.',
    },
    'too-long': {
      title: `${name} was too long`,
      message: 'Record it again, and stop as soon as you’ve finished reading.',
    },
    interrupted: {
      title: 'We couldn’t finish',
      message: 'Something went wrong on our side. Send your recordings again.',
    },
  };
  return texts[reason];
}
