/** What the dev panel changes on the server. */
export interface ServerSettings {
  clockOffsetMs: number;
  isRenderFailing: boolean;
}

export const DEFAULT_SERVER_SETTINGS: ServerSettings = {
  clockOffsetMs: 0,
  isRenderFailing: false,
};
