export const monospace = { fontFamily: "Menlo" };
