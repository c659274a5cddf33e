const MAX_FRAME_COUNT = 30;
const STACK_FRAME = /^\s+at (?:([\w$.<> ]+) \()?.*:(\d+):(\d+)\)?$/;

/** An error's type and code locations. The message and file paths may quote user text. */
export function describeErrorAnonymously(error: unknown): {
  errorName: string;
  stackFrames: string[];
} {
  if (!(error instanceof Error)) return { errorName: typeof error, stackFrames: [] };
  // The stack starts with the message, whose lines could look like frames.
  const frameLines = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  const stackFrames = frameLines.slice(0, MAX_FRAME_COUNT).flatMap((line) => {
    const match = STACK_FRAME.exec(line);
    return match ? [`${match[1] ?? 'anonymous'}:${match[2]}:${match[3]}`] : [];
  });
  return { errorName: /^\w*Error$/.test(error.name) ? error.name : 'Error', stackFrames };
}
