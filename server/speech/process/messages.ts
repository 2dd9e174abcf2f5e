/** The server sends `load` once, then one `run` at a time. The child answers each of them with one `ChildMessage`. */
export type ParentMessage<Models, Request> = { type: 'load'; models: Models } | { type: 'run'; request: Request } | { type: 'cancel' };

/** A failure carries only the error's name, because its message may quote user text. */
export type ChildMessage<Result> = { type: 'success'; result: Result } | { type: 'failure'; errorName: string };
