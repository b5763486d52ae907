import { useNavigation } from "@react-navigation/native";
import Glyph from "./Glyph";
import Row from "./Row";

/** A Row that leads to another screen. `to` is a route's `[name, params]`. */
const LinkRow = ({ to, ...props }) => {
  const navigation = useNavigation();

  return (
    <Row onPress={() => navigation.navigate(...to)} {...props}>
      <Glyph name="chevron-forward" size={18} tone="muted" />
    </Row>
  );
};

export default LinkRow;
