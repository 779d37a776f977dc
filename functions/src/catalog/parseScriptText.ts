import {countCharacters} from '@sotto/domain/schemas';
import {
  LINE_LIMITS,
  MAX_SILENCE_SEC,
  type ScriptLine,
  scriptSchema,
  TAP_POINT_LABELS,
  TAP_POINTS,
} from '@sotto/domain/scripts';

/** A database console has no way to type a line break, so a literal \n is one too. */
const LINE_BREAK = /[\r\n]|\\n/;
const BEFORE_MARKER = /(?=\[)/;
const SEGMENT = /^(?:\[([^\]]*)\])?(.*)$/s;
const PAUSE_MARKER = /^pause (\d+) ?(?:s|sec|seconds?)?$/;
const SENTENCE_BREAK = /(?<=[.!?]["”]?)\s+/;

function splitLongText(text: string): string[] {
  return countCharacters(text) > LINE_LIMITS.max
    ? text.split(SENTENCE_BREAK)
    : [text].filter(Boolean);
}

function createTappingLine(marker: string, text: string): ScriptLine {
  const tapPoint = TAP_POINTS.find(name => name === marker.replace(/ /g, '_'));
  if (tapPoint === undefined) {
    throw new Error(
      `script: [${marker}] is neither [pause SECONDS] nor one of ${TAP_POINTS.join(', ')}`,
    );
  }
  const label = TAP_POINT_LABELS[tapPoint];
  const hasLabel = text.toLowerCase().startsWith(label.toLowerCase());
  return {line: hasLabel ? text : `${label}. ${text}`, tapPoint};
}

function addSilence(line: ScriptLine | undefined, silenceSec: number): void {
  if (line === undefined) {
    throw new Error(`script: [pause ${silenceSec}] must follow a spoken line`);
  }
  line.silenceSec = (line.silenceSec ?? 0) + silenceSec;
  if (line.silenceSec < 1 || line.silenceSec > MAX_SILENCE_SEC) {
    throw new Error(
      `script: a pause lasts 1 to ${MAX_SILENCE_SEC} seconds, not ${line.silenceSec}`,
    );
  }
}

/** A segment is text that may start with one [marker]. */
function appendSegment(
  script: ScriptLine[],
  segment: string,
  heading: Pick<ScriptLine, 'stage'>,
): void {
  const [, typedMarker, typedText] = SEGMENT.exec(segment) ?? [];
  const marker = typedMarker?.trim().toLowerCase();
  const text = typedText?.trim() ?? '';
  if (/[[\]]/.test(text)) {
    throw new Error(`script: "${text.slice(0, 40)}" has an unmatched bracket`);
  }
  const silenceSec = marker?.match(PAUSE_MARKER)?.[1];
  if (marker !== undefined && silenceSec === undefined) {
    script.push({...createTappingLine(marker, text), ...heading});
    return;
  }
  if (silenceSec !== undefined) {
    addSilence(script.at(-1), Number(silenceSec));
  }
  splitLongText(text).forEach(line => script.push({line, ...heading}));
}

function validateScript(script: ScriptLine[]): ScriptLine[] {
  const result = scriptSchema.safeParse(script);
  if (result.success) {
    return result.data;
  }
  const [{path, message}] = result.error.issues;
  const [lineIndex, fieldName] = path;
  const location =
    lineIndex === undefined
      ? 'script'
      : `script, ${fieldName === 'stage' ? 'heading of ' : ''}spoken line ${Number(lineIndex) + 1}`;
  throw new Error(`${location}: ${message}`);
}

/** Parses the script format of docs/content.md. Error messages are written for editors. */
export function parseScriptText(scriptText: string): ScriptLine[] {
  const script: ScriptLine[] = [];
  let heading = {};
  for (const typedLine of scriptText.split(LINE_BREAK)) {
    const textLine = typedLine.trim().replace(/\s+/g, ' ');
    if (textLine.startsWith('#')) {
      heading = {stage: textLine.replace(/^#+/, '')};
    } else {
      for (const segment of textLine.split(BEFORE_MARKER)) {
        appendSegment(script, segment, heading);
      }
    }
  }
  return validateScript(script);
}
