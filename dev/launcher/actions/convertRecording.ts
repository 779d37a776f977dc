import {encodeAsPhoneRecording} from '../../recording/encodeAsPhoneRecording';

/** Returns a browser's recording in the phone's format, in base64. */
export async function convertRecording({
  audioBase64,
}: {
  audioBase64: string;
}): Promise<string> {
  const audio = Buffer.from(audioBase64, 'base64');
  return (await encodeAsPhoneRecording(audio)).toString('base64');
}
