import which from 'which';

/** Returns the path of the first of `commands` on PATH. */
export function findProgram(description: string, commands: string[]): string {
  const programPath = commands
    .map(command => which.sync(command, {nothrow: true}))
    .find(Boolean);
  if (!programPath) {
    throw new Error(
      `${description} is required, but "${commands[0]}" is not on PATH.`,
    );
  }
  return programPath;
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    findProgram('Chromium (or CHROMIUM_PATH)', [
      'chromium',
      'chromium-browser',
      'google-chrome',
    ])
  );
}
