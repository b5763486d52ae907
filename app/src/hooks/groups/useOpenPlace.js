import { CommonActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Opens a group straight above Home, so that Back leads to the cards from wherever one came. */
export function useOpenPlace() {
  const navigation = useNavigation();
  return useCallback(
    (groupId) =>
      navigation.dispatch(({ routes: [home] }) =>
        CommonActions.reset({
          index: 1,
          routes: [home, { name: "Group", params: { groupId } }],
        }),
      ),
    [navigation],
  );
}
