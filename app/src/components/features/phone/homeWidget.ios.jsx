import { HStack, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
} from "@expo/ui/swift-ui/modifiers";
import { createWidget } from "expo-widgets";
import { widgetStore } from "@/store/phone";
import { themes } from "@/theme/themes";

/** It runs as text in the widget's own process, where it has only its arguments and @expo/ui. */
const WhoIsHere = (props, { widgetFamily, colorScheme }) => {
  "widget";
  // The widget gallery draws it before the app has given it anything.
  const { title = "", note = "", rows = [], palettes } = props ?? {};
  const colors = palettes?.[colorScheme ?? "light"];
  const inked = (role) => (colors ? [foregroundStyle(colors[role])] : []);
  const bold = font({ weight: "bold" });

  return (
    <VStack
      alignment="leading"
      spacing={10}
      modifiers={[containerBackground(colors?.raised ?? "clear", "widget")]}
    >
      <HStack>
        <Text modifiers={[bold, ...inked("text")]}>{title}</Text>
        <Spacer />
        <Text modifiers={[font({ size: 12 }), ...inked("muted")]}>{note}</Text>
      </HStack>
      {rows.slice(0, widgetFamily === "systemLarge" ? 8 : 3).map((row) => (
        <Link key={row.url} destination={row.url}>
          <HStack>
            <Text modifiers={[lineLimit(1), ...inked("text")]}>{row.name}</Text>
            <Spacer />
            <Text modifiers={[bold, ...inked("link")]}>{row.status}</Text>
          </HStack>
        </Link>
      ))}
      <Spacer />
    </VStack>
  );
};

const widget = createWidget("WhoIsHere", WhoIsHere);
const palettes = { light: themes.light.colors, dark: themes.dark.colors };

widgetStore.subscribe(({ content }) =>
  widget.updateSnapshot({ ...content, palettes }),
);
