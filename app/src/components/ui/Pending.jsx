import { StyleSheet } from "react-native";
import { strings } from "@/locales";
import ActionButton from "./ActionButton";
import Notice from "./Notice";
import Spinner from "./Spinner";

/** Stands in for a query that has no data: a spinner, or its error with a retry. */
const Pending = ({ query: { error, isFetching, refetch } }) => {
  if (!error || isFetching)
    return <Spinner size="large" style={styles.spinner} />;

  return (
    <Notice
      icon="cloud-offline-outline"
      title={strings.common.couldNotLoad}
      help={error.message}
    >
      <ActionButton title={strings.common.retry} onPress={() => refetch()} />
    </Notice>
  );
};

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 30 } });

export default Pending;
