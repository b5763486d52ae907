import PageScroll from "@/components/layout/PageScroll";
import Notice from "@/components/ui/Notice";
import Section from "@/components/ui/Section";
import { useShelves } from "@/hooks/home/useShelves";
import { useLitCards } from "@/hooks/presence/usePresence";
import { strings } from "@/locales";
import CardFan from "./CardFan";
import LitPlace from "./LitPlace";

const words = strings.home;

/** Beside the cards in a wide window: who is where, by name, in the order of Home. */
const LitPlaces = () => {
  const cards = useLitCards(useShelves().onHome);

  return (
    <PageScroll>
      {cards.length > 0 ? (
        <Section title={words.rightNow} isBare>
          {cards.map((card) => (
            <LitPlace key={card.id} card={card} />
          ))}
        </Section>
      ) : (
        <Notice
          picture={<CardFan />}
          title={words.pickTitle}
          help={words.pickHelp}
        />
      )}
    </PageScroll>
  );
};

export default LitPlaces;
