import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { can } from "#protocol/permissions";
import { newChannel } from "#protocol/schemas/channels";
import RadioRows from "@/components/ui/RadioRows";
import Section from "@/components/ui/Section";
import ToggleRow from "@/components/ui/ToggleRow";
import { strings } from "@/locales";
import EditorDialog from "./EditorDialog";

const words = strings.channels;
const BLANK = { name: "", categoryId: null, isPrivate: false };

const PrivacyFields = ({ control, role }) => {
  const { field: isPrivate } = useController({ control, name: "isPrivate" });
  const { field: allowed } = useController({ control, name: "allowedRoleIds" });
  const channel = { isPrivate: isPrivate.value, allowedRoleIds: allowed.value };

  return (
    <Section note={!can("channel.view", { role, channel }) && words.lockOut}>
      <ToggleRow
        icon="lock-closed-outline"
        title={words.private}
        detail={isPrivate.value && words.privateHelp}
        value={isPrivate.value}
        onChange={isPrivate.onChange}
      />
      {isPrivate.value &&
        Object.entries(words.roles).map(([roleId, title]) => (
          <ToggleRow
            key={roleId}
            title={title}
            value={allowed.value.includes(roleId)}
            onChange={(isOn) =>
              allowed.onChange(
                isOn
                  ? [...allowed.value, roleId]
                  : allowed.value.filter((other) => other !== roleId),
              )
            }
          />
        ))}
    </Section>
  );
};

const ChannelDialog = ({ card, categories, item, onClose }) => {
  const form = useForm({
    resolver: zodResolver(newChannel),
    defaultValues: {
      ...(item ?? BLANK),
      ...(!item?.isPrivate && { allowedRoleIds: ["admin"] }),
    },
  });
  const { field: category } = useController({
    control: form.control,
    name: "categoryId",
  });

  return (
    <EditorDialog
      kind="channels"
      words={words}
      groupId={card.id}
      item={item}
      form={form}
      onClose={onClose}
    >
      {categories.length > 0 && (
        <RadioRows
          label={words.category}
          options={Object.fromEntries([
            ["", words.noCategory],
            ...categories.map(({ id, name }) => [id, name]),
          ])}
          value={category.value ?? ""}
          onChange={(categoryId) => category.onChange(categoryId || null)}
        />
      )}
      <PrivacyFields control={form.control} role={card.role} />
    </EditorDialog>
  );
};

export default ChannelDialog;
