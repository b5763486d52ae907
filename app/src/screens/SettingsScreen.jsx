import AccountRows from "@/components/features/accounts/AccountRows";
import ProfileSection from "@/components/features/accounts/ProfileSection";
import SignOutRow from "@/components/features/accounts/SignOutRow";
import ThemeSection from "@/components/features/accounts/ThemeSection";
import NotificationsSection from "@/components/features/notifications/NotificationsSection";
import LockRow from "@/components/features/phone/LockRow";
import ScreenshotAlertsRow from "@/components/features/phone/ScreenshotAlertsRow";
import HidePresenceRow from "@/components/features/presence/HidePresenceRow";
import PasswordRow from "@/components/features/signIn/PasswordRow";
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
        <NotificationsSection />
        <Section title={strings.common.privacy}>
          <HidePresenceRow />
          <LockRow />
          <ScreenshotAlertsRow />
        </Section>
        <Section title={strings.accounts.account}>
          <PasswordRow />
          <SignOutRow />
          <AccountRows />
        </Section>
      </PageScroll>
    </Page>
  );
};

export default SettingsScreen;
