import { StyleSheet } from "react-native";
import Dialog from "@/components/layout/Dialog";
import Label from "@/components/ui/Label";
import Row from "@/components/ui/Row";
import { strings } from "@/locales";
import { haptics } from "@/services/device/haptics";
import {
  moveCard,
  toggleArchived,
  togglePinned,
} from "@/services/home/arrange";
import { rangeOf } from "@/services/home/grid";
import { space } from "@/theme/tokens";

const words = strings.home;

/** All that a swipe or a drag does to a card. It stays open through moves, so that they can be repeated. */
const CardMenu = ({ cards, index, onClose }) => {
  const card = cards[index];
  const { first, last } = rangeOf(cards, card);

  const closingAfter = (action) => () => {
    onClose();
    action(card);
  };
  const moveRow = (icon, title, to) => (
    <Row
      icon={icon}
      title={title}
      disabled={to < first || to > last}
      onPress={() => {
        haptics.tick();
        moveCard(cards, index, to, { isQuiet: true });
      }}
    />
  );

  return (
    <Dialog isFlush title={card.name} onClose={onClose}>
      {!card.archived && (
        <Row
          icon="pin-outline"
          title={words.pin(card)}
          detail={words.orSwipeRight}
          onPress={closingAfter(togglePinned)}
        />
      )}
      <Row
        icon="archive-outline"
        title={words.archive(card)}
        detail={words.orSwipeLeft}
        onPress={closingAfter(toggleArchived)}
      />
      {!card.archived && last > first && (
        <>
          {moveRow("arrow-back-outline", words.moveEarlier, index - 1)}
          {moveRow("arrow-forward-outline", words.moveLater, index + 1)}
          <Label
            aria-live="polite"
            size="small"
            tone="muted"
            style={styles.position}
          >
            {words.position(index + 1, cards.length)}
          </Label>
        </>
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  position: { paddingHorizontal: space.large, paddingTop: space.tiny },
});

export default CardMenu;
