import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Pending from "@/components/ui/Pending";
import { useHeaderInset } from "@/context/page";
import { size, space } from "@/theme/tokens";
import { useNextPage } from "./useNextPage";

const Column = (props) => <View style={styles.column} {...props} />;

/** A page's content as a long list, which fetches the next page of an infinite `query` near its end. */
const PageList = ({ query, header, empty, renderItem }) => {
  const { data: items = [], hasNextPage, error } = query;
  const paging = useNextPage(query);
  const clearance = {
    paddingTop: useHeaderInset(),
    paddingBottom: useSafeAreaInsets().bottom + space.large,
  };
  const isWaiting = !query.data || hasNextPage || error;

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Column>{renderItem(item)}</Column>}
      ListHeaderComponent={
        <Column style={[styles.column, styles.header]}>{header}</Column>
      }
      ListFooterComponent={
        isWaiting ? (
          <Pending query={query} />
        ) : items.length === 0 ? (
          empty
        ) : null
      }
      {...paging}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={clearance}
    />
  );
};

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.column + 2 * space.small,
    paddingHorizontal: space.small,
    paddingBottom: space.tiny,
  },
  header: { gap: space.large, paddingBottom: space.small },
});

export default PageList;
