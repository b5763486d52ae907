import ProfileSection from "@/components/features/accounts/ProfileSection";
import SignOutRow from "@/components/features/accounts/SignOutRow";
import ThemeSection from "@/components/features/accounts/ThemeSection";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import Section from "@/components/ui/Section";
import { useSession } from "@/hooks/accounts/useSession";
import { strings } from "@/locales";

const SettingsScreen = () => {
  const profile = useSession((session) => session.profile);

  return (
    <Page title={strings.accounts.settings}>
      <PageScroll>
        <ProfileSection profile={profile} />
        <ThemeSection />
        <Section title={strings.accounts.account}>
          <SignOutRow />
        </Section>
      </PageScroll>
    </Page>
  );
};

export default SettingsScreen;
