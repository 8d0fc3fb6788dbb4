/** The browser's Back button has already changed the address by the time that it is refused. */
export function restoreAddress(actionType: string) {
  if (actionType === 'RESET') history.forward();
}
