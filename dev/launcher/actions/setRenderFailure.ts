import {updateServerSettings} from '../../functions/serverSettings';

export function setRenderFailure({
  isRenderFailing,
}: {
  isRenderFailing: boolean;
}): Promise<void> {
  return updateServerSettings({isRenderFailing});
}
