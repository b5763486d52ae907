import { getStateFromPath } from "@react-navigation/native";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { enterScene, launch } from "#app-testing/realServer";
import { navigationRef } from "@/services/navigationRef";
import { linking } from "./linking";

const WEB_ONLY_VALUE =
  /^(fixed|sticky|grid|block|inline.*|\w+-content|calc\(.*|[\d.]+(px|r?em|d?v[hw]))$/;

/** What a browser draws without complaint, and a phone refuses or drops. */
function faultsIn(node, isInText) {
  if (typeof node === "string") return isInText ? [] : [`bare text: ${node}`];
  const styles = Object.entries(StyleSheet.flatten(node.props.style) ?? {});
  return [
    ...styles.filter(([, value]) => WEB_ONLY_VALUE.test(value)),
    ...(node.children ?? []).flatMap((child) =>
      faultsIn(child, node.type === "Text"),
    ),
  ];
}

/** Jest measures nothing, and a room draws its tiles only once it knows its size. */
function measureRoom() {
  for (const grid of screen.queryAllByTestId("participant-grid"))
    fireEvent(grid, "layout", {
      nativeEvent: { layout: Dimensions.get("window") },
    });
}

it("opens every screen from its link, with nothing that only a browser can draw", async () => {
  const { screens } = await enterScene("tour");
  launch();
  await screen.findAllByText(screens["/"]);

  for (const [path, words] of Object.entries(screens)) {
    await act(async () =>
      navigationRef.resetRoot(getStateFromPath(path, linking.config)),
    );
    await waitFor(() => {
      measureRoom();
      screen.getAllByText(words, { exact: false });
    });
    const faults = [screen.toJSON()].flat().flatMap((node) => faultsIn(node));
    expect({ path, faults }).toEqual({ path, faults: [] });
  }
});
