export const monospace = { fontFamily: "monospace" };
