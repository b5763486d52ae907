import { useDeferredValue, useMemo, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { usePageColumn } from "@/components/layout/usePageColumn";
import { useOpenPlace } from "@/hooks/groups/useOpenPlace";
import { useCardDrag } from "@/hooks/home/useCardDrag";
import { useEdgeScroll } from "@/hooks/home/useEdgeScroll";
import { useHandling } from "@/hooks/home/useHandling";
import { gridOf, makingRoom } from "@/services/home/grid";
import { space } from "@/theme/tokens";
import CardCell from "./CardCell";
import CardMenu from "./CardMenu";

/** A screenful is drawn first, and the rest when there is time. */
const FIRST_CARDS = 12;

/** A page of cards that can be opened, swiped and dragged, with `header` above them and `children` below. */
const CardBoard = ({ cards, header, children }) => {
  const page = usePageColumn();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(null);
  const [topId, setTopId] = useState(null);
  const [menuId, setMenuId] = useState(null);
  const openPlace = useOpenPlace();
  const handling = useHandling();
  const scroll = useEdgeScroll();
  const drawnCount = useDeferredValue(Infinity, FIRST_CARDS);

  const gridWidth = width ?? windowWidth - 2 * space.small;
  const grid = useMemo(
    () => gridOf(gridWidth, fontScale),
    [gridWidth, fontScale],
  );
  const { held, hand } = useCardDrag({
    cards,
    grid,
    scroll,
    onLongPress: setMenuId,
  });
  const board = useMemo(
    () => ({
      hand,
      handling,
      onTouch: setTopId,
      onOpen: (id) => handling.isOn() || openPlace(id),
      onMenu: (id) => handling.isOn() || setMenuId(id),
    }),
    [hand, handling, openPlace],
  );

  // A covered screen on the web measures 0.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setWidth(layout.width);
  const menuIndex = cards.findIndex(({ id }) => id === menuId);

  return (
    <ScrollView {...scroll.scrollProps} contentContainerStyle={page.content}>
      <View onLayout={measure} style={[page.column, styles.column]}>
        {header}
        {cards.length > 0 && (
          <View
            ref={handling.ref}
            role="list"
            style={[styles.cards, { height: grid.heightOf(cards.length) }]}
          >
            {cards.slice(0, drawnCount).map((card, index) => (
              <CardCell
                key={card.id}
                card={card}
                index={held ? makingRoom(index, held) : index}
                grid={grid}
                isOnTop={card.id === topId}
                board={board}
              />
            ))}
          </View>
        )}
        {children}
      </View>
      {menuIndex >= 0 && (
        <CardMenu
          cards={cards}
          index={menuIndex}
          onClose={() => setMenuId(null)}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  column: { gap: space.medium },
  // A held card passes over what is above and below the cards.
  cards: { zIndex: 1 },
});

export default CardBoard;
