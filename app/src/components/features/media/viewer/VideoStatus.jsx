import { useEvent } from "expo";
import Touchable from "@/components/ui/Touchable";
import { strings } from "@/locales";
import { togglePlayback } from "@/services/media/togglePlayback";
import { radius } from "@/theme/tokens";
import PlayDisc from "../PlayDisc";
import SlideNote from "./SlideNote";

const { couldNotLoad, playVideo } = strings.media.viewer;

const ROUND = { borderRadius: radius.pill };

/** Over the middle of a video that stands still: why, and the way to go on. */
const VideoStatus = ({ player, source }) => {
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });
  // It is about to start, so the disc must not flash.
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: true });
  const reload = () => player.replaceAsync(source).then(() => player.play());

  if (status === "error")
    return <SlideNote words={couldNotLoad} onRetry={reload} />;
  if (status === "loading") return <SlideNote isBusy />;
  if (isPlaying) return null;

  return (
    <Touchable
      label={playVideo}
      onPress={() => togglePlayback(player)}
      style={ROUND}
    >
      <PlayDisc size={70} />
    </Touchable>
  );
};

export default VideoStatus;
