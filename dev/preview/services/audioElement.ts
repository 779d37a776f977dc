/** The element is in the document, so that a browser test can inspect what plays. */
export function createAudioElement(layer: 'voice' | 'sound'): HTMLAudioElement {
  const audio = document.createElement('audio');
  audio.dataset.layer = layer;
  return document.body.appendChild(audio);
}

export function playAudioElement(
  audio: HTMLAudioElement,
  onError: () => void,
): void {
  audio.play().catch((error: DOMException) => {
    // A pause before playback has started rejects with AbortError.
    if (error.name !== 'AbortError') {
      onError();
    }
  });
}
