import { StyleSheet, View } from "react-native";
import ActionButton from "@/components/ui/ActionButton";
import Label from "@/components/ui/Label";
import Spinner from "@/components/ui/Spinner";
import { strings } from "@/locales";

export const EDGE_HEIGHT = 70;

/** An end of the list: a page on its way, a retry, or `words`. Its height is fixed, so that a change moves nothing. */
const ListEdge = ({ paging: { hasMore, isError, load }, words }) => (
  <View style={styles.edge}>
    {hasMore && !isError && <Spinner />}
    {hasMore && isError && (
      <ActionButton
        kind="quiet"
        title={strings.messages.loadMore}
        onPress={load}
      />
    )}
    {!hasMore && (
      <Label size="small" tone="muted" numberOfLines={1}>
        {words}
      </Label>
    )}
  </View>
);

const styles = StyleSheet.create({
  edge: { height: EDGE_HEIGHT, alignItems: "center", justifyContent: "center" },
});

export default ListEdge;
