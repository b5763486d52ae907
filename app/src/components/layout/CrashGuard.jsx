import { Component } from "react";
import ActionButton from "@/components/ui/ActionButton";
import Notice from "@/components/ui/Notice";
import { strings } from "@/locales";
import Backdrop from "./Backdrop";

/** Keeps a fault in one screen from blanking the app. */
class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    if (!this.state.hasCrashed) return this.props.children;

    return (
      <Backdrop>
        <Notice
          icon="warning-outline"
          title={strings.common.crashed}
          help={strings.common.crashedHelp}
        >
          <ActionButton
            title={strings.common.retry}
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </Notice>
      </Backdrop>
    );
  }
}

export default CrashGuard;
