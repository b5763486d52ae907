import Dialog from "@/components/layout/Dialog";
import Label from "@/components/ui/Label";
import RadioRows from "@/components/ui/RadioRows";
import Section from "@/components/ui/Section";
import ToggleRow from "@/components/ui/ToggleRow";
import { useVisit, useVoiceChoice } from "@/hooks/voice/useRoom";
import { strings } from "@/locales";
import { showToast } from "@/services/toast";
import { chooseOutput } from "@/services/voice/visit";
import { voiceChoicesStore } from "@/store/voice";

const { voice } = strings;

const Routes = ({ routes, ...props }) =>
  routes.length > 0 && (
    <RadioRows
      options={Object.fromEntries(routes.map(({ id, name }) => [id, name]))}
      {...props}
    />
  );

const VoiceSettingsDialog = ({ onClose }) => {
  const isPushToTalk = useVoiceChoice((choices) => choices.isPushToTalk);
  const { inputs, outputs, inputId, outputId } = useVisit(
    ({ routes }) => routes,
  );

  return (
    <Dialog title={voice.settings} onClose={onClose}>
      <Section>
        <ToggleRow
          icon="hand-left-outline"
          title={voice.pushToTalk}
          detail={voice.pushToTalkHelp}
          value={isPushToTalk}
          onChange={(value) =>
            voiceChoicesStore.setState({ isPushToTalk: value })
          }
        />
      </Section>
      <Routes
        label={voice.output}
        routes={outputs}
        value={outputId}
        onChange={(id) =>
          chooseOutput(id).catch(() => showToast(voice.noOutput))
        }
      />
      <Routes
        label={voice.microphone}
        routes={inputs}
        value={inputId}
        onChange={(id) => voiceChoicesStore.setState({ inputId: id })}
      />
      {inputs.length + outputs.length === 0 && (
        <Label size="small" tone="muted">
          {voice.noRoutes}
        </Label>
      )}
    </Dialog>
  );
};

export default VoiceSettingsDialog;
