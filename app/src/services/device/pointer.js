/** Whether people here point with a mouse and type on keys, rather than touch. */
export const hasMouse = false;
