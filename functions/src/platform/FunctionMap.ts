/** Cloud Functions by their deployed name. */
export type FunctionMap = Record<string, object>;
