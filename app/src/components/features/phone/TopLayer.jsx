import { BackHandler, Modal } from "react-native";

/** Lies above any open dialog. Back leaves the app. */
const TopLayer = ({ children }) => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    onRequestClose={BackHandler.exitApp}
  >
    {children}
  </Modal>
);

export default TopLayer;
