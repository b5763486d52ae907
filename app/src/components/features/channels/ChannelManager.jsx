import { useState } from "react";
import Pending from "@/components/ui/Pending";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { useGroupList } from "@/hooks/groups/useDetails";
import { strings } from "@/locales";
import CategoryDialog from "./CategoryDialog";
import ChannelDialog from "./ChannelDialog";
import { iconOf } from "./iconOf";
import OrderedRow from "./OrderedRow";

const words = strings.channels;

/** A group's channels and categories, each to add, edit and move. */
const ChannelManager = ({ card }) => {
  const query = useGroupList(card.id, "categories");
  const [editing, setEditing] = useState(null);
  const categories = query.data;
  if (!categories) return <Pending query={query} />;

  const edit = (Editor, item) => () => setEditing({ Editor, item });
  const channelsIn = (categoryId) =>
    card.channels.filter((channel) => channel.categoryId === categoryId);
  const rowsIn = (categoryId) =>
    channelsIn(categoryId).map((channel, index, siblings) => (
      <OrderedRow
        key={channel.id}
        kind="channels"
        item={channel}
        siblings={siblings}
        icon={iconOf(channel)}
        detail={channel.isPrivate && words.seenBy(channel.allowedRoleIds)}
        onPress={edit(ChannelDialog, channel)}
      />
    ));

  return (
    <>
      <Section>
        <Row icon="add" title={words.create} onPress={edit(ChannelDialog)} />
        <Row
          icon="folder-outline"
          title={words.categories.create}
          onPress={edit(CategoryDialog)}
        />
      </Section>
      {channelsIn(null).length > 0 && (
        <Section title={words.title}>{rowsIn(null)}</Section>
      )}
      {categories.map((category) => (
        <Section key={category.id}>
          <OrderedRow
            kind="categories"
            item={category}
            siblings={categories}
            detail={
              channelsIn(category.id).length > 0
                ? words.category
                : words.categories.empty
            }
            onPress={edit(CategoryDialog, category)}
          />
          {rowsIn(category.id)}
        </Section>
      ))}
      {editing && (
        <editing.Editor
          card={card}
          categories={categories}
          item={editing.item}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
};

export default ChannelManager;
