/** A phone already has the app's files, so there is nothing to register. */
export function registerServiceWorker(): void {}
