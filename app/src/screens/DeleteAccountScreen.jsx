import BequestsSection from "@/components/features/accounts/BequestsSection";
import DeletionForm from "@/components/features/accounts/DeletionForm";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import Label from "@/components/ui/Label";
import { strings } from "@/locales";

const DeleteAccountScreen = () => (
  <Page title={strings.accounts.deletion.title}>
    <PageScroll>
      <Label isCentered>{strings.accounts.deletion.help}</Label>
      <BequestsSection />
      <DeletionForm />
    </PageScroll>
  </Page>
);

export default DeleteAccountScreen;
