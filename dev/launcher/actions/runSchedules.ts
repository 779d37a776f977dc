import {getFunctionsUrl, LOOPBACK_HOST, type Ports} from '../../environment';

export async function runSchedules(
  _input: object,
  ports: Ports,
): Promise<void> {
  const response = await fetch(
    `${getFunctionsUrl(LOOPBACK_HOST, ports)}/runSchedules`,
    {method: 'POST'},
  );
  if (!response.ok) {
    throw new Error(
      `A scheduled function failed with status=${response.status}. See the function log.`,
    );
  }
}
