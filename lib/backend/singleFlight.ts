/** While a call is under way, further calls share its result. */
export function singleFlight<Args extends unknown[], Result>(
  task: (...args: Args) => Promise<Result>,
) {
  let flight: Promise<Result> | undefined;
  return (...args: Args) => (flight ??= task(...args).finally(() => (flight = undefined)));
}
