import {AppError} from '@sotto/domain/errors';

type Handler = (request: never) => unknown;

/** Answers callables by name, in the callable protocol. A handler fails by returning an AppError. */
export function serveFunctions(handlers: Record<string, Handler>) {
  jest.mocked(fetch).mockImplementation(async (url, options) => {
    const handleRequest = handlers[String(url).split('/').slice(-1)[0]];
    const result = await handleRequest(
      JSON.parse(String(options?.body)).data as never,
    );
    const body =
      result instanceof AppError
        ? {
            error: {
              status: 'FAILED_PRECONDITION',
              details: {code: result.code, details: result.details},
            },
          }
        : {result};
    return new Response(JSON.stringify(body));
  });
}
