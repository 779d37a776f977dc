const STRAIGHT_QUOTES = /['"]/g;
const OPENING_QUOTES = /(^|[([—])['"]+/g;

function curlQuotes(word: string): string {
  return word
    .replace(OPENING_QUOTES, prefix =>
      prefix.replace(STRAIGHT_QUOTES, quote => (quote === '"' ? '“' : '‘')),
    )
    .replace(STRAIGHT_QUOTES, quote => (quote === '"' ? '”' : '’'));
}

/** For display only: curls quotes outside email addresses, and keeps a time, a cost or a phone number on one line. */
export function formatTypography(text: string): string {
  return text
    .replace(/\S+/g, word => (word.includes('@') ? word : curlQuotes(word)))
    .replace(/(\d) (?=\d{3}|(?:AM|PM|credits?)\b)/g, '$1\u00A0');
}
