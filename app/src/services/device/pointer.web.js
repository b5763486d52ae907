export const hasMouse = !matchMedia("(pointer: coarse)").matches;
