/** Runs dev/launcher/actions/`actionName`.ts in the launcher at `launcherUrl`. */
export async function callDevAction<Result = void>(
  launcherUrl: string,
  actionName: string,
  input: object = {},
): Promise<Result> {
  const response = await fetch(`${launcherUrl}/actions/${actionName}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(input),
  });
  if (!response.ok) {
    throw new Error(
      `Dev action ${actionName} failed with status=${response.status}. See the terminal.`,
    );
  }
  return (await response.json()) as Result;
}
