import { useState } from "react";
import Dialog from "@/components/layout/Dialog";
import ActionButton from "@/components/ui/ActionButton";
import Label from "@/components/ui/Label";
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
  const [unsaved, setUnsaved] = useState(null);

  function take(picked) {
    onClose();
    return addToTray(channel.id, picked);
  }
  function refuse(error) {
    if (error.share) return setUnsaved(error);
    onClose();
    showError(error);
  }
  const attach = (picking) => picking.then(take, refuse);
  const openGallery = () =>
    attach(pickFromGallery(Math.max(1, roomInTray(channel.id))));
  const openCamera = async (mediaType) =>
    (await mayUseCamera()) ? attach(capture(mediaType)) : setIsDenied(true);
  const reuse = (gif) => {
    onClose();
    reuseInTray(channel.id, gif);
  };

  if (unsaved)
    return (
      <Dialog title={strings.media.unsaved.title} onClose={onClose}>
        <Label tone="muted">{unsaved.message}</Label>
        <ActionButton
          title={strings.media.unsaved.keep}
          onPress={unsaved.share}
        />
      </Dialog>
    );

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
