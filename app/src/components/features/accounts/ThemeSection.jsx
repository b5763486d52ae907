import { useStore } from "zustand";
import Choice from "@/components/ui/Choice";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import { preferencesStore } from "@/store/preferences";

const ThemeSection = () => {
  const chosen = useStore(preferencesStore, ({ theme }) => theme);

  return (
    <Section title={strings.accounts.appearance} isBare>
      <Choice
        label={strings.accounts.appearance}
        options={strings.accounts.themes}
        value={chosen}
        onChange={(theme) => preferencesStore.setState({ theme })}
      />
    </Section>
  );
};

export default ThemeSection;
