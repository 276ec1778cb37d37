/** A command was called wrongly; its usage line is printed after the message. */
export class UsageError extends Error {}

export const onlyArgument = (args: string[], name: string): string => {
  if (args.length !== 1) {
    throw new UsageError(`Give one ${name}.`);
  }
  return args[0];
};
