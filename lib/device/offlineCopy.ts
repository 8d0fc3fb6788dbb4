// An installed app is its own offline copy, and a phone never clears its storage unasked.

export async function keepOfflineCopy(_onNewVersion: () => void) {}

export async function askToKeepStorage() {}
