import { Image, StyleSheet } from "react-native";
import SignInButton from "@/components/features/accounts/SignInButton";
import WelcomeCard from "@/components/layout/WelcomeCard";
import Label from "@/components/ui/Label";
import { strings } from "@/locales";
import { radius } from "@/theme/tokens";
import icon from "../../assets/icon-small.png";

const SignInScreen = () => (
  <WelcomeCard>
    <Image aria-hidden source={icon} style={styles.icon} />
    <Label
      role="heading"
      aria-level={1}
      size="heading"
      weight="bold"
      isCentered
    >
      {strings.common.appName}
    </Label>
    <Label tone="muted" isCentered>
      {strings.accounts.tagline}
    </Label>
    <SignInButton />
    <Label size="small" tone="muted" isCentered>
      {strings.accounts.signInHelp}
    </Label>
  </WelcomeCard>
);

const styles = StyleSheet.create({
  icon: {
    alignSelf: "center",
    width: 90,
    height: 90,
    borderRadius: radius.card,
  },
});

export default SignInScreen;
