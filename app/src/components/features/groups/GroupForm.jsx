import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { groupForm } from "#protocol/schemas/groups";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import UnsavedGuard from "@/components/layout/UnsavedGuard";
import ActionButton from "@/components/ui/ActionButton";
import Choice from "@/components/ui/Choice";
import FormField from "@/components/ui/FormField";
import Label from "@/components/ui/Label";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import { serverNow } from "@/store/connection";
import CampfireFields from "./CampfireFields";
import CardPreview from "./CardPreview";
import ColorFields from "./ColorFields";
import EmojiFields from "./EmojiFields";

/** The page that creates or edits a group. `save` is the mutation that takes its values. */
const GroupForm = ({ title, action, initial, save }) => {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(groupForm(initial, serverNow)),
    defaultValues: initial,
  });
  const { field: visibility } = useController({ control, name: "visibility" });
  // An edit sends only what was changed, so that it does not undo another admin's.
  const changesIn = (values) =>
    Object.fromEntries(
      Object.entries(values).filter(
        ([name, value]) => value !== formState.defaultValues[name],
      ),
    );
  const submit = handleSubmit(
    (values) =>
      save.isPending || save.mutate(initial.id ? changesIn(values) : values),
  );

  return (
    <Page
      title={title}
      right={
        <ActionButton title={action} isBusy={save.isPending} onPress={submit} />
      }
    >
      <PageScroll>
        <CardPreview control={control} initial={initial} />
        <FormField
          control={control}
          name="name"
          label={strings.groups.name}
          onSubmitEditing={submit}
        />
        {initial.verified && (
          <Label size="small" tone="muted" isCentered>
            {strings.groups.renameWarning}
          </Label>
        )}
        <CampfireFields control={control} initial={initial} />
        <EmojiFields control={control} />
        <ColorFields control={control} setValue={setValue} />
        <Section
          title={strings.groups.visibility}
          note={strings.groups.visibilityHelp[visibility.value]}
          isBare
        >
          <Choice
            label={strings.groups.visibility}
            options={strings.groups.visibilities}
            value={visibility.value}
            onChange={visibility.onChange}
          />
        </Section>
        <FormField
          control={control}
          name="description"
          label={strings.groups.description}
          multiline
        />
      </PageScroll>
      <UnsavedGuard
        isActive={formState.isDirty && !save.isPending && !save.isSuccess}
      />
    </Page>
  );
};

export default GroupForm;
