// Browsers have `crypto` already.
