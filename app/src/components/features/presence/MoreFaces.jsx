import { StyleSheet } from "react-native";
import Label from "@/components/ui/Label";
import { strings } from "@/locales";

/** "+4", after a stack of faces that leaves some people out. */
const MoreFaces = ({ count }) =>
  count > 0 && (
    <Label aria-hidden size="tiny" weight="semibold" style={styles.more}>
      {strings.presence.more(count)}
    </Label>
  );

const styles = StyleSheet.create({ more: { marginStart: 3 } });

export default MoreFaces;
