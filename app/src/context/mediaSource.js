import { createContext } from "react";

/** Turns a URL of the server into an image source, for primitives that know nothing of the session. */
export const MediaSourceContext = createContext((uri) => ({ uri }));
