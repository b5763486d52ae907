import { createContext, useContext } from "react";

/** What every row of an open chat needs. It changes rarely, since a change redraws them all. */
export const ChatContext = createContext(null);

export const useChat = () => useContext(ChatContext);
