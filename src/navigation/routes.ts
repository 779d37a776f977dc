import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import type {HelpTopic} from '@sotto/content/crisis';
import type {Modality} from '@sotto/domain/scripts';

export type TabParamList = {
  Home: undefined;
  Library: undefined;
  MySessions: undefined;
  Program: undefined;
  Journal: {section: 'reflections' | 'capsules'} | undefined;
};

export type StackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  VerifyCode: {email: string};
  Onboarding: undefined;
  Legal: {page: 'terms' | 'privacy' | 'licences'};
  CrisisHelp: {topic: HelpTopic} | undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Paywall: undefined;

  Create: {modality: Modality} | undefined;
  ScriptReview: {sessionId: string};
  SessionDetail: {sessionId: string};
  SessionScript: {sessionId: string};
  Player: undefined;

  Guide: {conversationId: string} | undefined;
  GuideHistory: undefined;

  LibraryItem: {itemId: string};
  Live: undefined;
  Reset: undefined;

  ProgramStart: undefined;
  ProgramDay: {dayNumber: number};
  AffirmPractice: {dayNumber: number};
  Reflection: {dayNumber: number} | undefined;
  CapsuleEditor: undefined;
  Capsule: {capsuleId: string};

  Settings: undefined;
  Membership: undefined;
  CreditHistory: undefined;
  Focus: undefined;
  Affirmations: undefined;
  Reminders: undefined;
  Downloads: undefined;
  VoiceClone: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<
  StackParamList,
  Name
>;

export const ROUTES = {
  AFFIRM_PRACTICE: 'AffirmPractice',
  AFFIRMATIONS: 'Affirmations',
  CAPSULE: 'Capsule',
  CAPSULE_EDITOR: 'CapsuleEditor',
  CREATE: 'Create',
  CREDIT_HISTORY: 'CreditHistory',
  CRISIS_HELP: 'CrisisHelp',
  DELETE_ACCOUNT: 'DeleteAccount',
  DOWNLOADS: 'Downloads',
  FOCUS: 'Focus',
  GUIDE: 'Guide',
  GUIDE_HISTORY: 'GuideHistory',
  HOME: 'Home',
  JOURNAL: 'Journal',
  LEGAL: 'Legal',
  LIBRARY: 'Library',
  LIBRARY_ITEM: 'LibraryItem',
  LIVE: 'Live',
  MEMBERSHIP: 'Membership',
  MY_SESSIONS: 'MySessions',
  ONBOARDING: 'Onboarding',
  PAYWALL: 'Paywall',
  PLAYER: 'Player',
  PROGRAM: 'Program',
  PROGRAM_DAY: 'ProgramDay',
  PROGRAM_START: 'ProgramStart',
  REFLECTION: 'Reflection',
  REMINDERS: 'Reminders',
  RESET: 'Reset',
  SCRIPT_REVIEW: 'ScriptReview',
  SESSION_DETAIL: 'SessionDetail',
  SESSION_SCRIPT: 'SessionScript',
  SETTINGS: 'Settings',
  SIGN_IN: 'SignIn',
  TABS: 'Tabs',
  VERIFY_CODE: 'VerifyCode',
  VOICE_CLONE: 'VoiceClone',
  WELCOME: 'Welcome',
} as const;
