export const backendAddress = window.location.origin;
