import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import ChannelRow from "./ChannelRow";

/** A group's channels under their categories. They arrive in order, those of one category together. */
const ChannelList = ({ card: { channels } }) => {
  const categories = new Map(
    channels.map(({ categoryId, categoryName }) => [categoryId, categoryName]),
  );

  return [...categories].map(([categoryId, name]) => (
    <Section key={categoryId ?? "none"} title={name ?? strings.channels.title}>
      {channels
        .filter((channel) => channel.categoryId === categoryId)
        .map((channel) => (
          <ChannelRow key={channel.id} channel={channel} />
        ))}
    </Section>
  ));
};

export default ChannelList;
