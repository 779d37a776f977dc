interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` so that each occurrence of a phrase is highlighted. Phrases may overlap. */
export function splitHighlights(
  text: string,
  phrases: readonly string[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let highlightEndIndex = 0;
  for (let index = 0; index < text.length; index++) {
    for (const phrase of phrases) {
      if (text.startsWith(phrase, index)) {
        highlightEndIndex = Math.max(highlightEndIndex, index + phrase.length);
      }
    }
    const isHighlighted = index < highlightEndIndex;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isHighlighted === isHighlighted) {
      lastSegment.text += text[index];
    } else {
      segments.push({text: text[index], isHighlighted});
    }
  }
  return segments;
}
