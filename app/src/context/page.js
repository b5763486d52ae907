import { createContext, useContext } from "react";

/** What every floating header shows under its own row, such as the mini voice bar. */
export const HeaderRowsContext = createContext(null);

/** How far down a page's content must start to clear its floating header. */
export const HeaderInsetContext = createContext(0);

export const useHeaderInset = () => useContext(HeaderInsetContext);
