import { useState } from "react";
import Dialog from "@/components/layout/Dialog";
import Row from "@/components/ui/Row";
import { strings } from "@/locales";
import { hasCamera } from "@/services/media/device";
import {
  capture,
  mayUseCamera,
  pickFromGallery,
} from "@/services/media/picking";
import { addToTray, reuseInTray, roomInTray } from "@/services/media/tray";
import { showError } from "@/services/toast";
import { PermissionHelp } from "./PermissionDialog";
import RecentGifs from "./RecentGifs";

/** Where attachments come from. It stays open beneath a picker, as iOS shows none from a closing sheet. */
const AttachSheet = ({ channel, onClose }) => {
  const [isDenied, setIsDenied] = useState(false);

  const attach = (picking) =>
    picking
      .finally(onClose)
      .then((picked) => addToTray(channel.id, picked), showError);
  const openGallery = () =>
    attach(pickFromGallery(Math.max(1, roomInTray(channel.id))));
  const openCamera = async (mediaType) =>
    (await mayUseCamera()) ? attach(capture(mediaType)) : setIsDenied(true);
  const reuse = (gif) => {
    onClose();
    reuseInTray(channel.id, gif);
  };

  if (isDenied)
    return (
      <Dialog title={strings.media.permission.camera.title} onClose={onClose}>
        <PermissionHelp need="camera" onClose={onClose} />
      </Dialog>
    );

  return (
    <Dialog isFlush title={strings.media.attach} onClose={onClose}>
      <Row
        icon="images-outline"
        label={strings.media.gallery}
        title={strings.media.gallery}
        detail={strings.media.galleryHelp}
        onPress={openGallery}
      />
      {hasCamera && (
        <>
          <Row
            icon="camera-outline"
            title={strings.media.takePhoto}
            onPress={() => openCamera("images")}
          />
          <Row
            icon="videocam-outline"
            title={strings.media.recordVideo}
            onPress={() => openCamera("videos")}
          />
        </>
      )}
      <RecentGifs groupId={channel.groupId} onChoose={reuse} />
    </Dialog>
  );
};

export default AttachSheet;
