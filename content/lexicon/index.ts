export {default as GRAMMAR} from './grammar.json';
export {default as SAFETY_RULES} from './safetyRules.json';
export {default as THEME_KEYWORDS} from './themeKeywords.json';
export {default as TOPICS} from './topics.json';
export {default as WORDS} from './words.json';
export {default as THEME_TOPICS} from './themeTopics.json';
export {default as PASSAGE_CUES} from './passageCues.json';
