const STRAIGHT_QUOTES = /['"]/g;
const OPENING_QUOTES = /(^|[([—])['"]+/g;

function curlQuotes(word: string): string {
  return word
    .replace(OPENING_QUOTES, prefix =>
      prefix.replace(STRAIGHT_QUOTES, quote => (quote === '"' ? '“' : '‘')),
    )
    .replace(STRAIGHT_QUOTES, quote => (quote === '"' ? '”' : '’'));
}

/** For display only: curls quotes outside email addresses, and keeps a time or a cost on one line. */
export function formatTypography(text: string): string {
  return text
    .replace(/\S+/g, word => (word.includes('@') ? word : curlQuotes(word)))
    .replace(/(\d) (AM|PM|credits?)\b/g, '$1\u00A0$2');
}
