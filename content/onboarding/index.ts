import focusExamples from './focusExamples.json';

export const FOCUS_EXAMPLES: {label: string; focus: string}[] = focusExamples;
