/** A ref for a view that handles its own drags. On a phone the responder system already sees to that. */
export const claimTouches = () => {};
