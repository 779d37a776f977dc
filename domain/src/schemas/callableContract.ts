import {z} from 'zod';

/** One callable function, as both the app and the server see it. */
export interface CallableContract {
  name: string;
  requestSchema: z.ZodType;
  responseSchema: z.ZodType;
}

/** What the caller passes. */
export type CallableRequest<Contract extends CallableContract> = z.input<
  Contract['requestSchema']
>;

/** What the handler receives, after defaults and normalization. */
export type ParsedRequest<Contract extends CallableContract> = z.output<
  Contract['requestSchema']
>;

export type CallableResponse<Contract extends CallableContract> = z.output<
  Contract['responseSchema']
>;

export const emptySchema = z.object({});
