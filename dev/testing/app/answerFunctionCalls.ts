/** Answers every function call with `body`, in the callable protocol's format. */
export function answerFunctionCalls(body: object) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response(JSON.stringify(body)));
}
