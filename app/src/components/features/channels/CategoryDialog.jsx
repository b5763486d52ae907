import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { categoryFields } from "#protocol/schemas/channels";
import { strings } from "@/locales";
import EditorDialog from "./EditorDialog";

const CategoryDialog = ({ card, item, onClose }) => {
  const form = useForm({
    resolver: zodResolver(categoryFields),
    defaultValues: item ?? { name: "" },
  });

  return (
    <EditorDialog
      kind="categories"
      words={strings.channels.categories}
      groupId={card.id}
      item={item}
      form={form}
      onClose={onClose}
    />
  );
};

export default CategoryDialog;
