/** Without one, a gesture for the mouse would only double the work of each touch. */
export const hasMouse = () => matchMedia('(any-pointer: fine)').matches;
