/** On a phone a press shows at once. */
export const fade = {};
