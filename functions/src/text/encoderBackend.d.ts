import '@energetic-ai/core';

// The package bundles TensorFlow.js without its type declarations.
declare module '@energetic-ai/core' {
  /** Resolves when the WebAssembly backend is initialized. */
  export function ready(): Promise<void>;
}
