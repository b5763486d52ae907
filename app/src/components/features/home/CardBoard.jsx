import { useMemo, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { usePageColumn } from "@/components/layout/usePageColumn";
import { useOpenPlace } from "@/hooks/groups/useOpenPlace";
import { useCardDrag } from "@/hooks/home/useCardDrag";
import { useDrawnBands } from "@/hooks/home/useDrawnBands";
import { useEdgeScroll } from "@/hooks/home/useEdgeScroll";
import { useHandling } from "@/hooks/home/useHandling";
import { gridOf, makingRoom } from "@/services/home/grid";
import { size, space } from "@/theme/tokens";
import CardCell from "./CardCell";
import CardMenu from "./CardMenu";

/**
 * A page of cards that can be opened, swiped and dragged, with `header` above them and `children` below.
 * `widest` places the cards until the page has been measured.
 */
const CardBoard = ({ cards, widest = size.column, header, children }) => {
  const page = usePageColumn();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(null);
  const [topId, setTopId] = useState(null);
  const [menuId, setMenuId] = useState(null);
  const openPlace = useOpenPlace();
  const handling = useHandling();
  const { isDrawnAt, noteOffset } = useDrawnBands();
  const scroll = useEdgeScroll(noteOffset);

  const gridWidth = width ?? Math.min(windowWidth, widest) - 2 * space.small;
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
  const cellOf = (card, index) =>
    ([topId, menuId].includes(card.id) || isDrawnAt(grid.pointOf(index).y)) && (
      <CardCell
        key={card.id}
        card={card}
        index={held ? makingRoom(index, held) : index}
        count={cards.length}
        grid={grid}
        isOnTop={card.id === topId}
        board={board}
      />
    );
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
            {cards.map(cellOf)}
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
