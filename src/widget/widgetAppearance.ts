import type {ImageRequireSource} from 'react-native';

// ios/AffirmationWidget/AffirmationView.swift shows the same image and text.
export const WIDGET_BACKGROUND: ImageRequireSource = require('../assets/widgetBackground.jpg');
export const WIDGET_TITLE = 'SOTTO';
export const WIDGET_PROMPT = 'Tap to add your affirmations.';
