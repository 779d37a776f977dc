export async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(base64: string): Blob {
  return new Blob([
    Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
  ]);
}
