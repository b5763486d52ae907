import { useState } from "react";
import Row from "./Row";

/** A Row that opens the dialog which `children(close)` draws. */
const DialogRow = ({ children, ...props }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row onPress={() => setIsOpen(true)} {...props} />
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
};

export default DialogRow;
